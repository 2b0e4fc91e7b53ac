import fc from 'fast-check';
import noop from 'lodash/noop';
import times from 'lodash/times';
import {uploadStagedAudio} from '../../../app/redux/thunks/audioThunks';
import {startImport} from '../../../app/redux/thunks/importThunks';
import {deleteInteraction} from '../../../app/redux/thunks/interactionThunks';
import {saveNote} from '../../../app/redux/thunks/noteThunks';
import {buildPingWrites} from '../../../core/contacts/pingWrites';
import {CHUNK_BYTE_COUNT} from '../../../core/files/chunks';
import {MAX_BATCH_CONTACT_COUNT} from '../../../core/import/batches';
import {buildCreateWrite, buildUpdateWrite} from '../../../core/records/writes';
import {buildPing, buildTask, NOW} from '../../support/factories';
import {buildImportedContact} from '../../support/importFactories';
import {type Fault, faultArbitrary} from './appProcess';
import type {SimulatedPhone} from './simulatedPhone';
import {sleep} from './virtualTime';

const INTERACTION_FIELDS = {language: 'en', occurredAt: NOW, contactIds: ['maya']};
const IMPORTED_CONTACT = buildImportedContact();

/**
 * Runs `save` and returns a function that tells whether its work must reach the server: it must
 * unless `save` reported a failure, or the app was killed before it could store the work.
 */
async function runSave(phone: SimulatedPhone, save: (session) => Promise<unknown>) {
  let isRequired = () => false;
  await phone.runAction(session => {
    const {toastTexts} = phone;
    const toastCount = toastTexts.length;
    return save(session).then(() => {
      const isPersisted = !toastTexts.includes('sync.notPersisted', toastCount);
      isRequired = () => isPersisted || phone.isSessionOpen(session);
    }, noop);
  });
  return isRequired;
}

function enqueueWrites({services}, writes) {
  return services.writeQueue
    .enqueue(writes)
    .catch(() => services.messages.showToast({text: 'sync.notPersisted'}));
}

function listUploadedContents(server, label: string) {
  return server
    .listRecords('interactions')
    .map(({id}) => server.readFile(id))
    .filter(content => content.startsWith(label));
}

// Each action labels its work with `label`, and returns the assertion that the work has arrived once.

async function recordConversation(phone: SimulatedPhone, label: string, partCount: number) {
  const {server, device} = phone;
  let capturedAudio = '';
  await phone.runAction(async ({services: {recorder}}) => {
    await recorder
      .start({...INTERACTION_FIELDS, id: label, ownerId: server.ownerId, kind: 'recording'})
      .catch(noop);
    for (let partIndex = 0; partIndex < partCount; partIndex++) {
      await recorder.resume();
      if (device.audioRecorder.isRecording) {
        capturedAudio += `${label} part ${partIndex}.`;
        await device.audioRecorder.captureAudio(`${label} part ${partIndex}.`);
      }
      await phone.appProcess.startCall(600);
      await recorder.pause();
    }
    await recorder.stop();
  });
  return ({hasLostRows = false}) => {
    expect(listUploadedContents(server, label)).toEqual(capturedAudio ? [capturedAudio] : []);
    if (capturedAudio && !hasLostRows) {
      expect(server.getRecord('interactions', label)).toMatchObject(INTERACTION_FIELDS);
    }
  };
}

async function saveContent(phone: SimulatedPhone, label: string, content: string, thunk) {
  const {server} = phone;
  const isRequired = await runSave(phone, ({store}) => store.dispatch(thunk));
  return ({hasLostRows = false}) => {
    const contents = listUploadedContents(server, label);
    expect(contents).toEqual(isRequired() || contents.length > 0 ? [content] : []);
    if (isRequired() && !hasLostRows) {
      expect(server.listRecords('interactions').map(({title}) => title)).toContain(label);
    }
  };
}

async function uploadAudio(phone: SimulatedPhone, label: string, byteCount: number) {
  const content = label.padEnd(byteCount, '0123456789');
  const audio = {interactionId: label, path: `cache/${label}.mp3`, durationSec: 1};
  await phone.device.files.appendText(audio.path, content);
  return saveContent(
    phone,
    label,
    content,
    uploadStagedAudio(audio, {...INTERACTION_FIELDS, kind: 'upload', title: label}),
  );
}

function typeNote(phone: SimulatedPhone, label: string) {
  const text = `${label} is a note.`;
  return saveContent(phone, label, text, saveNote(text, {...INTERACTION_FIELDS, title: label}));
}

async function uploadAndDeleteAudio(phone: SimulatedPhone, label: string) {
  const {server} = phone;
  await uploadAudio(phone, label, 100);
  const interaction = (await phone.waitForSession()).store.getState().sync.records.interactions[
    label
  ];
  const isRequired =
    interaction &&
    (await runSave(phone, ({store}) => store.dispatch(deleteInteraction(interaction))));
  return ({hasLostRows = false}) => {
    if (isRequired?.() && !hasLostRows) {
      expect(server.getRecord('interactions', label)).toBeUndefined();
    }
  };
}

async function editTask(phone: SimulatedPhone, label: string) {
  const {server} = phone;
  const isRequired = await runSave(phone, async session => {
    const {writeQueue} = session.services;
    await writeQueue.enqueue([buildCreateWrite('tasks', buildTask({id: label}))]).catch(noop);
    await writeQueue.enqueue([buildUpdateWrite('tasks', label, {status: 'doing'})]).catch(noop);
    await sleep(5);
    await enqueueWrites(session, [buildUpdateWrite('tasks', label, {status: 'done'})]);
  });
  return ({hasLostRows = false}) => {
    if (isRequired() && !hasLostRows) {
      expect(server.getRecord('tasks', label)).toMatchObject({status: 'done'});
    }
  };
}

async function logPing(phone: SimulatedPhone, label: string) {
  const {server} = phone;
  const ping = buildPing({id: label});
  const isRequired = await runSave(phone, session =>
    enqueueWrites(session, buildPingWrites(server.ownerId, ping)),
  );
  return ({hasLostRows = false}) => {
    if (isRequired() && !hasLostRows) {
      expect(server.getRecord('pings', label)).toEqual(ping);
    }
  };
}

async function importContacts(phone: SimulatedPhone, label: string) {
  const {server} = phone;
  const names = times(MAX_BATCH_CONTACT_COUNT + 1, index => `${label} ${index}`);
  const rows = names.map((name, index) => ({
    index,
    duplicate: null,
    contact: {...IMPORTED_CONTACT, name},
  }));
  const preview = {source: 'csv', contentId: label, table: null, rows};
  const isRequired = await runSave(phone, ({store}) =>
    store.dispatch(startImport(preview, () => 'create', [])),
  );
  return ({hasLostRows = false}) => {
    const importedNames = server
      .listRecords('contacts')
      .map(({name}) => name)
      .filter(name => name.startsWith(label));
    if (!hasLostRows) {
      expect(importedNames).toEqual(isRequired() || importedNames.length > 0 ? names : []);
      expect(
        server.listRecords('imports').filter(({createdCount}) => createdCount !== names.length),
      ).toEqual([]);
    }
  };
}

const ACTIONS = {
  logPing,
  editTask,
  recordOnePart: (phone, label) => recordConversation(phone, label, 1),
  recordThreeParts: (phone, label) => recordConversation(phone, label, 3),
  uploadOneChunk: (phone, label) => uploadAudio(phone, label, 100),
  uploadTwoChunks: (phone, label) => uploadAudio(phone, label, CHUNK_BYTE_COUNT + 100),
  uploadAndDeleteAudio,
  typeNote,
  importContacts,
};

interface Step {
  action: keyof typeof ACTIONS;
  faults: Fault[];
  idleMs: number;
}

export const stepsArbitrary = fc.array(
  fc.record<Step>({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    faults: fc.array(faultArbitrary, {minLength: 1, maxLength: 4}),
    idleMs: fc.constantFrom(0, 100, 2000, 70_000),
  }),
  {minLength: 1, maxLength: 5},
);

/**
 * Performs `steps` and returns the assertion that their work has arrived exactly once. With
 * `hasLostRows` it requires only what the phone's files hold.
 */
export async function performSteps(phone: SimulatedPhone, steps: Step[]) {
  const assertions = [];
  for (const [index, {action, faults, idleMs}] of steps.entries()) {
    await phone.waitForSession();
    phone.faults.schedule(faults);
    assertions.push(await ACTIONS[action](phone, `${index}-${phone.server.ownerId}`));
    await sleep(idleMs);
  }
  return (options: {hasLostRows?: boolean} = {}) =>
    assertions.forEach(assertion => assertion(options));
}
