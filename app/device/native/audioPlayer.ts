import Sound from 'react-native-nitro-sound';
import type {AudioPlayer} from '../audioServices';
import {PROGRESS_INTERVAL_SECONDS} from './audioRecorder';
import {resolvePath} from './fileSystem';

export const audioPlayer: AudioPlayer = {
  async start(path, listener) {
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    Sound.addPlayBackListener(({currentPosition, duration}) => {
      // iOS reports an interruption as the end of the file, which would lose the position.
      if (currentPosition !== duration) {
        listener.onProgress(currentPosition);
      }
    });
    Sound.addPlaybackEndListener(() => listener.onEnd());
    await Sound.startPlayer(resolvePath(path));
  },
  async seek(positionMs) {
    await Sound.seekToPlayer(positionMs);
  },
  async setRate(rate) {
    await Sound.setPlaybackSpeed(rate);
  },
  async stop() {
    Sound.removePlayBackListener();
    Sound.removePlaybackEndListener();
    await Sound.stopPlayer();
  },
};
