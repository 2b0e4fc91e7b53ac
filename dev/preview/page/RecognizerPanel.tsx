import {type ReactElement, useEffect, useState} from 'react';
import {getLoopbackUrl, PORTS} from '../../addresses';
import sampleUrl from '../../seed/audio/spoken-sample.wav';

export function RecognizerPanel(): ReactElement {
  const [description, setDescription] = useState('');
  useEffect(() => {
    fetch(`${getLoopbackUrl(PORTS.transcription)}/recognizer`)
      .then(response => response.json())
      .then(
        body => setDescription(body.description),
        () => setDescription('The loopback servers are not running.'),
      );
  }, []);
  return (
    <section>
      <h2>Recognizer</h2>
      <p>{description}</p>
      <p>
        <a href={sampleUrl} download="spoken-sample.wav">
          Download a spoken sample
        </a>
        , then choose + and Upload in the app.
      </p>
    </section>
  );
}
