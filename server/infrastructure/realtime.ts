import type { Endpoint, ServerEvent } from '@protocol/contract';
import { queriesInvalidatedEvent, syncRequiredEvent } from '@protocol/sync';
import type { Server } from 'socket.io';
import type { z } from 'zod';

export type Room = `${'user' | 'device' | 'group'}:${string}`;

export const getUserRoom = (userId: string): Room => `user:${userId}`;
export const getDeviceRoom = (deviceId: string): Room => `device:${deviceId}`;
export const getGroupRoom = (groupId: string): Room => `group:${groupId}`;

/** Output to connected devices. Nothing sent here is durable. */
export class Realtime {
  constructor(private readonly io: Server) {}

  emitEvent<Payload extends z.ZodType>(
    rooms: Room | Room[],
    event: ServerEvent<Payload>,
    payload: z.output<Payload>,
  ): void {
    // socket.io treats an empty room list as "everyone".
    if (rooms.length > 0) this.io.to(rooms).emit(event.event, payload);
  }

  requestSync(rooms: Room | Room[]): void {
    this.emitEvent(rooms, syncRequiredEvent, {});
  }

  invalidateQueries(rooms: Room | Room[], endpoints: Endpoint[]): void {
    this.emitEvent(rooms, queriesInvalidatedEvent, { paths: endpoints.map(({ path }) => path) });
  }

  joinGroupRoom(userId: string, groupId: string): void {
    this.io.in(getUserRoom(userId)).socketsJoin(getGroupRoom(groupId));
  }

  leaveGroupRoom(userId: string, groupId: string): void {
    this.io.in(getUserRoom(userId)).socketsLeave(getGroupRoom(groupId));
  }

  /** Whether a socket of this process is in the room. */
  hasLocalSocket(room: Room): boolean {
    return this.io.sockets.adapter.rooms.has(room);
  }

  /** Whether a socket of any server process is in the room. */
  async hasConnectedSocket(room: Room): Promise<boolean> {
    return (await this.io.in(room).fetchSockets()).length > 0;
  }

  disconnectRoom(room: Room): void {
    this.io.in(room).disconnectSockets(true);
  }
}
