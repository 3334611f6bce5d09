import { useValue } from '@legendapp/state/react';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { CallState } from '@/lib/calls/call-state';
import { dismissEndedCall, getCallManager, isSpeakerOn$, runCallAction } from '@/state/calls/call-store';
import { useServices } from '@/state/services';
import { placeCall } from './call-flows';
import { CALL_MEDIA_ICONS } from './CallButtons';
import { CallControlButton } from './CallControlButton';

function hangUp(): void {
  getCallManager().hangUp();
}

function IncomingControls({ call }: { call: CallState }): ReactNode {
  return (
    <>
      <CallControlButton label="Decline" icon={PhoneOff} tone="danger" onPress={hangUp} />
      <CallControlButton
        label="Accept"
        icon={CALL_MEDIA_ICONS[call.media]}
        tone="accept"
        onPress={() => runCallAction((manager) => manager.acceptCall())}
      />
    </>
  );
}

function OngoingControls({ call }: { call: CallState }): ReactNode {
  const { hasSpeakerSwitch } = useServices().calls.systemUi;
  const isSpeakerOn = useValue(isSpeakerOn$);
  const { isMuted, video, cameraCount } = call.local;
  const isCameraOn = video !== null;
  return (
    <>
      <CallControlButton
        label="Mute"
        icon={isMuted ? MicOff : Mic}
        isOn={isMuted}
        onPress={() => getCallManager().localMedia?.setMuted(!isMuted)}
      />
      {cameraCount > 0 && (
        <CallControlButton
          label="Camera"
          icon={isCameraOn ? Video : VideoOff}
          isOn={isCameraOn}
          onPress={() => runCallAction(({ localMedia }) => localMedia?.setCameraOn(!isCameraOn))}
        />
      )}
      {isCameraOn && cameraCount > 1 && (
        <CallControlButton
          label="Switch camera"
          icon={SwitchCamera}
          onPress={() => runCallAction(({ localMedia }) => localMedia?.switchCamera())}
        />
      )}
      {hasSpeakerSwitch && (
        <CallControlButton
          label="Speaker"
          icon={isSpeakerOn ? Volume2 : Volume1}
          isOn={isSpeakerOn}
          onPress={() => isSpeakerOn$.set(!isSpeakerOn)}
        />
      )}
      <CallControlButton label="Hang up" icon={PhoneOff} tone="danger" onPress={hangUp} />
    </>
  );
}

function EndedControls({ call }: { call: CallState }): ReactNode {
  // Both people often reach for "Hang up" together, and the slower tap must not land on "Call again".
  if (call.endReason === 'ended') return null;
  return (
    <>
      <CallControlButton
        label="Call again"
        icon={CALL_MEDIA_ICONS[call.media]}
        tone="accept"
        onPress={() => placeCall(call.conversationId, call.media)}
      />
      <CallControlButton label="Close" icon={X} onPress={dismissEndedCall} />
    </>
  );
}

export function CallControls({ call }: { call: CallState }): ReactNode {
  return (
    <View style={styles.controls}>
      {call.phase === 'incoming' && <IncomingControls call={call} />}
      {call.phase === 'ended' && <EndedControls call={call} />}
      {call.phase !== 'incoming' && call.phase !== 'ended' && <OngoingControls call={call} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: 118,
    paddingHorizontal: 8,
    paddingVertical: 20,
  },
});
