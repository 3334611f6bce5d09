import { jest } from '@jest/globals';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn(async () => undefined) },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

jest.mock('expo-video', () => {
  const { useState } = jest.requireActual('react');
  const { EventEmitter } = jest.requireActual('expo');
  class VideoPlayer extends EventEmitter {
    playing = false;
    duration = 0;

    play() {
      this.playing = true;
      this.emit('playingChange', { isPlaying: true });
    }

    pause() {
      this.playing = false;
      this.emit('playingChange', { isPlaying: false });
    }
  }
  return { useVideoPlayer: () => useState(() => new VideoPlayer())[0], VideoView: 'VideoView' };
});
