import type {ListColumnField} from '../../../../core/eventMode/listImport';
import type {EventList} from '../../../../core/eventMode/types';
import type {ColumnField} from '../../../../core/import/columns';
import {getHeaderKey, type Table} from '../../files/readTable';
import {identifyHeader} from '../../import/csv/headerVocabulary';
import {listSampleRows} from '../../import/csv/mapColumns';
import {parseDateCandidates} from '../../import/parseDateText';
import {splitTimes} from './clockTimes';

const DESCRIPTION =
  /(description|descripcion|descricao|descrizione|beschreibung|beschrijving)$|^(about(us)?|summary|abstract|details|overview|описание|概要|説明|简介)$/;

/** Tested against `getHeaderKey`. The first match wins. */
const HEADER_PATTERNS: Record<EventList, [RegExp, ListColumnField][]> = {
  exhibitors: [
    [
      /^(exhibitor|exhibiting|sponsor|vendor|brand|aussteller|exposant|expositor|espositore|出展者|展商)s?(name|company)?$/,
      'name',
    ],
    [
      /^(booth|stand|stall|hall|halle|table|location|pavilion|стенд|ブース|展位)s?(n[or]|number|nummer|id|location)?$/,
      'booth',
    ],
    [DESCRIPTION, 'description'],
    [
      /^((products?|services?|and)+|(product)?categor(y|ies)|industry|sector|keywords|topics|branche|produkte|(company)?profile|whatwedo)$/,
      'description',
    ],
    [/^contact/, 'ignored'],
  ],
  agendaItems: [
    [
      /^(session|event)?(start)?(date|day|datum|tag|fecha|dia|jour|data|giorno|дата|日付|日期)$/,
      'date',
    ],
    [
      /^(session|event)?(ends?|finish|until|to|ende|endzeit|bis|(hora|heure)?(de)?(fin|fim)|fine|einde|конец|終了|结束)(date)?(time|at)?$/,
      'end',
    ],
    [
      /^(session|event)?((start|begin)s?(date)?(time|at|zeit)?|(date(and)?)?times?(slot)?|slot|when|from|beginn|von|(uhr)?zeit|(hora|heure)?(de)?(inicio|debut)|hora|horario|heure|horaire|inizio|ora|tijd|время|начало|開始|开始|時間|时间)$/,
      'start',
    ],
    [
      /^(duration|length|minutes|dauer|duracion|duree|durata|duracao)(in)?(min|mins|minutes)?$/,
      'duration',
    ],
    [
      /^(location|room|stage|venue|hall|where|place|raum|ort|saal|buhne|sala|salle|lieu|lugar|local|zaal|зал|会場|地点)(name)?$/,
      'location',
    ],
    [DESCRIPTION, 'description'],
    [/^(speaker|presenter|track|tag|referent|ponente|intervenant)s?(names?)?$/, 'description'],
    [
      /^(session|talk|event)?(title|name)$|^(session|talk|event|subject|topic|activity|titel|thema|titre|titulo|sesion|titolo|название|тема|タイトル|主题)$/,
      'title',
    ],
  ],
  participants: [
    [
      /^(participant|delegate|speaker|guest|teilnehmer|participante|asistente|участник|参加者)s?(name)?$/,
      'name',
    ],
    [
      /^(school|university|college|education|almamater|hochschule|universitat|universidad|universidade|universite|ecole|вуз|学校|大学)$/,
      'school',
    ],
    [
      /^(areasof)?(interests?|topics|expertise|skills|bio|biography|about|lookingfor|interessen|intereses|interesses|interets|интересы|興味|兴趣)$/,
      'interests',
    ],
    [/^(affiliation|institution)$/, 'company'],
  ],
};

/** What the headers of a contact import mean in each list. */
const CONTACT_FIELDS: Record<EventList, Partial<Record<ColumnField, ListColumnField>>> = {
  exhibitors: {company: 'name', name: 'name', notes: 'description', tags: 'description'},
  agendaItems: {notes: 'description'},
  participants: {
    name: 'name',
    givenName: 'name',
    middleName: 'name',
    familyName: 'familyName',
    email: 'email',
    title: 'jobTitle',
    company: 'company',
    tags: 'interests',
    notes: 'interests',
  },
};

/** The order of the text columns in a list without headers. The last field repeats. */
const POSITIONAL_FIELDS: Record<EventList, ListColumnField[]> = {
  exhibitors: ['name', 'description'],
  agendaItems: ['title', 'location', 'description'],
  participants: ['name', 'company', 'jobTitle', 'interests'],
};
const SAMPLE_COUNT = 30;

function isTime(value: string): boolean {
  const {times, remainder} = splitTimes(value);
  return times.length > 0 && (remainder === '' || isDate(remainder));
}

function isDate(value: string): boolean {
  return Object.values(parseDateCandidates(value)).some(Boolean);
}

const VALUE_TESTS: Record<EventList, [ListColumnField, (value: string) => boolean][]> = {
  exhibitors: [['booth', value => /^(booth |stand |hall )?\p{L}{1,2}[ .-]?\d{1,4}$/iu.test(value)]],
  agendaItems: [
    ['start', isTime],
    ['end', isTime],
    ['date', isDate],
  ],
  participants: [['email', value => /^\S+@\S+$/.test(value)]],
};

export function identifyListHeader(list: EventList, header: string): ListColumnField | null {
  const key = getHeaderKey(header);
  const field = HEADER_PATTERNS[list].find(([pattern]) => pattern.test(key))?.[1];
  const contactField = identifyHeader(header) ?? 'details';
  return (
    field ?? CONTACT_FIELDS[list][contactField] ?? (contactField === 'details' ? null : 'ignored')
  );
}

/** Of `Company` and `Name`, or of `Full name` and its parts, only one names the item. */
function removeRedundantNames(
  list: EventList,
  headers: string[],
  fields: (ListColumnField | null)[],
): (ListColumnField | null)[] {
  const fullNameIndex = headers.findIndex(
    (header, index) => fields[index] === 'name' && identifyHeader(header) === 'name',
  );
  if (fullNameIndex < 0 || fields.filter(field => field === 'name').length < 2) {
    return fields;
  }
  // `Name` beside `First name` alone is the family name.
  const isFamilyName = list === 'participants' && !fields.includes('familyName');
  return fields.with(fullNameIndex, isFamilyName ? 'familyName' : 'ignored');
}

/** Maps each column by its header, then by its values, and without headers by its position. */
export function mapListColumns(list: EventList, table: Table): ListColumnField[] {
  const headerFields = table.headers.map(header => identifyListHeader(list, header));
  const fields = removeRedundantNames(list, table.headers, headerFields);

  function hasMostly(index: number, predicate: (value: string) => boolean): boolean {
    const values = listSampleRows(table, index, SAMPLE_COUNT).map(cells => cells[index]);
    return values.length > 0 && values.filter(predicate).length >= values.length / 2;
  }

  for (const [field, isFieldValue] of VALUE_TESTS[list]) {
    const columnIndex = fields.findIndex(
      (other, index) => !other && hasMostly(index, isFieldValue),
    );
    if (columnIndex >= 0 && !fields.includes(field)) {
      fields[columnIndex] = field;
    }
  }

  const positionalFields = POSITIONAL_FIELDS[list];
  const isPositional = !fields.includes(positionalFields[0]);
  let position = 0;
  return fields.map((field, index) =>
    !field && isPositional && hasMostly(index, value => /\p{L}/u.test(value))
      ? positionalFields[Math.min(position++, positionalFields.length - 1)]
      : (field ?? 'ignored'),
  );
}
