import cors from 'cors';
import express, {type Express} from 'express';
import multer from 'multer';
import {PORTS} from '../../addresses';
import {type LoopbackServer, startLoopbackServer} from '../loopbackServer';
import {recognizeSpeech} from './pocketSphinx';
import {describeRecognizer} from './recognizer';

/** Speaks Whisper's HTTP protocol and recognizes the audio with PocketSphinx. */
function createFakeTranscriptionServer(): Express {
  const server = express().use(cors());
  // An outage affects only the requests whose prompt contains its term, so tests do not interfere.
  const outageTerms = new Set<string>();

  server.get('/recognizer', (_request, response) => {
    response.json({description: describeRecognizer()});
  });
  server.put('/outages/:term', (request, response) => {
    outageTerms.add(request.params.term);
    response.json({});
  });
  server.delete('/outages/:term', (request, response) => {
    outageTerms.delete(request.params.term);
    response.json({});
  });

  server.post('/v1/audio/transcriptions', multer().single('file'), async (request, response) => {
    const {language, prompt = ''} = request.body as Partial<Record<string, string>>;
    if ([...outageTerms].some(term => prompt.includes(term))) {
      response.status(500).json({error: 'Simulated outage.'});
    } else if (!request.file) {
      response.status(400).json({error: 'The field "file" is missing.'});
    } else if (language !== 'en' && language !== 'auto') {
      response.status(400).json({error: `PocketSphinx has no model for language "${language}".`});
    } else {
      const segments = await recognizeSpeech(request.file.buffer);
      response.json({
        language: 'english',
        text: segments.map(({text}) => text).join(' '),
        segments,
      });
    }
  });
  return server;
}

export async function startTranscriptionServers(): Promise<LoopbackServer[]> {
  return [await startLoopbackServer(createFakeTranscriptionServer(), PORTS.transcription)];
}
