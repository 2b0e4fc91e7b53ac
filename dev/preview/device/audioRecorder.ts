import {Mp3Encoder} from '@breezystack/lamejs';
import type {AudioRecorder} from '../../../app/device/audioServices';
import {createSerialExecutor} from '../../../app/utils/serialExecutor';
import {browserFiles} from './fileServices';

const SAMPLE_RATE = 16_000;
const KILOBITS_PER_SECOND = 32;
const SAMPLES_PER_BLOCK = 1536;

/** Runs on the audio thread, so that a busy main thread loses no samples. */
const CAPTURE_PROCESSOR = `
  registerProcessor('capture', class extends AudioWorkletProcessor {
    samples = [];
    process([[channel = []]]) {
      if (this.samples.push(...channel) >= ${SAMPLES_PER_BLOCK}) {
        this.port.postMessage(this.samples.splice(0));
      }
      return true;
    }
  });`;

/** Captures the microphone until the returned function is called. */
async function captureMicrophone(
  onSamples: (samples: number[]) => void,
): Promise<() => Promise<void>> {
  const context = new AudioContext({sampleRate: SAMPLE_RATE});
  await context.audioWorklet.addModule(
    URL.createObjectURL(new Blob([CAPTURE_PROCESSOR], {type: 'text/javascript'})),
  );
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {echoCancellation: false, noiseSuppression: false, autoGainControl: false},
  });
  const captureNode = new AudioWorkletNode(context, 'capture', {numberOfOutputs: 0});
  captureNode.port.onmessage = event => onSamples(event.data);
  context.createMediaStreamSource(stream).connect(captureNode);
  return async () => {
    captureNode.port.onmessage = null;
    stream.getTracks().forEach(track => track.stop());
    await context.close();
  };
}

/** Records MP3, which, like the phone's ADTS, survives truncation and concatenation. */
export function createAudioRecorder(): AudioRecorder {
  const runSerially = createSerialExecutor();
  let finishFile: (() => Promise<void>) | undefined;
  return {
    fileExtension: 'mp3',
    async start(path, onProgress) {
      const encoder = new Mp3Encoder(1, SAMPLE_RATE, KILOBITS_PER_SECOND);
      let sampleCount = 0;

      function appendFrames(frames: Uint8Array): Promise<void> {
        return runSerially(() => browserFiles.appendContent(path, frames));
      }

      const stopCapture = await captureMicrophone(samples => {
        appendFrames(
          encoder.encodeBuffer(
            Int16Array.from(samples, sample => Math.max(-1, Math.min(1, sample)) * 32767),
          ),
        );
        sampleCount += samples.length;
        const level = Math.hypot(...samples) / Math.sqrt(samples.length);
        onProgress({
          durationMs: (1000 * sampleCount) / SAMPLE_RATE,
          levelDb: 20 * Math.log10(level),
        });
      });
      finishFile = async () => {
        await stopCapture();
        await appendFrames(encoder.flush());
      };
    },
    async stop() {
      const pendingFinish = finishFile;
      finishFile = undefined;
      await pendingFinish?.();
    },
  };
}
