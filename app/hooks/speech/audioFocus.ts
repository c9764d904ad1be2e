type AudioActivity = 'playback' | 'recording';

let owner: { activity: AudioActivity; controller: AbortController } | null = null;

/**
 * Aborts whatever is playing or recording, and returns the controller of the new activity.
 * Playback never interrupts a recording: its controller is then already aborted.
 */
export function acquireAudioFocus(activity: AudioActivity): AbortController {
  const controller = new AbortController();
  const isRecording = owner?.activity === 'recording' && !owner.controller.signal.aborted;
  if (activity === 'playback' && isRecording) {
    controller.abort();
  } else {
    owner?.controller.abort();
    owner = { activity, controller };
  }
  return controller;
}
