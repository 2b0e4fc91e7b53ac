import countBy from 'lodash/countBy';
import unescape from 'lodash/unescape';
import type {TranscriptSegment} from '../../../../core/interactions/types';
import {SECOND_MS} from '../../../../core/time/durations';

const TIME = String.raw`(?<time>(?:\d{1,2}:)?\d{1,3}:\d\d(?:[.,]\d{1,3})?)`;
const NAME = String.raw`(?<speaker>[\p{Lu}\p{Lo}][\p{L}\p{M}'’.-]{0,24}(?:,? [\p{L}\p{M}\d'’.()/-]{1,24}){0,3})`;
const CUE_TIMING = new RegExp(String.raw`^${TIME}\s*-->`);
/** "Maya Chen  0:15" or "[Maya Chen] 10:02:15", on a line above the words. */
const SPEAKER_HEADING = new RegExp(String.raw`^\[?${NAME}\]? \(?${TIME}\)?:?$`, 'u');
const TIME_PREFIX = new RegExp(String.raw`^(?:\[|(?=\d+:\d\d:))${TIME}\]? ?`);
const SPEAKER_PREFIX = new RegExp(String.raw`^${NAME} ?(?:: |：)`, 'u');
const VOICE_TAG = /<v(?:\.[^ >]{1,40})? ([^>]{1,80})>/;
const CUE_MARKUP = /<\/?[a-z\d][^<>]{0,120}>|\{\\[^{}]{0,40}\}/gi;
const LIST_MARKER = /^(?:[-–*•]|#{1,6}|\d{1,2}[.)](?! \p{L}+ \d)) (?:\[ \] )?/u;
const MAX_SEGMENT_LENGTH = 1000;
/** Up to `MAX_SEGMENT_LENGTH` characters, ending at a sentence or else a word where possible. */
const SEGMENT_PIECE = /.{1,1000}$|.{1,999}(?:[.!?] |[。！？])|.{1,999} |.{1,1000}/gu;

interface Line {
  text: string;
  speaker?: string;
  startMs?: number;
}

function parseTimeMs(time: string): number {
  const seconds = time
    .replace(',', '.')
    .split(':')
    .reduce((total, part) => total * 60 + Number(part), 0);
  return Math.round(seconds * SECOND_MS);
}

/** Reads the cues of a WebVTT or SubRip file, and skips headers, comments and cue identifiers. */
function readCueLines(rows: string[]): Line[] {
  const lines: Line[] = [];
  let cue: Line | null = null;
  for (const [index, row] of rows.entries()) {
    const time = CUE_TIMING.exec(row)?.groups?.time;
    const isCueNumber = /^\d+$/.test(row) && CUE_TIMING.test(rows[index + 1] ?? '');
    if (time) {
      cue = {text: '', startMs: parseTimeMs(time)};
      lines.push(cue);
    } else if (row === '' && cue?.text) {
      cue = null;
    } else if (cue && !isCueNumber) {
      cue.speaker ??= VOICE_TAG.exec(row)?.[1];
      cue.text =
        `${cue.text} ${unescape(row.replace(CUE_MARKUP, '').replace(/&nbsp;/g, ' '))}`.trim();
    }
  }
  return lines;
}

/** A label is a speaker's only when labels recur; otherwise it is a note's, as in "Budget: 40k". */
function hasRecurringSpeakers(texts: string[], expression: RegExp): boolean {
  const speakers = texts.flatMap(text => expression.exec(text)?.groups?.speaker ?? []);
  const counts = Object.values(countBy(speakers));
  return counts.length > 1 && counts.some(count => count > 1);
}

function readPlainLines(rows: string[]): Line[] {
  const hasHeadings = hasRecurringSpeakers(rows, SPEAKER_HEADING);
  const lines: Line[] = [];
  let heading: Record<string, string> | undefined;
  for (const row of rows) {
    const nextHeading = hasHeadings && SPEAKER_HEADING.exec(row)?.groups;
    if (nextHeading) {
      heading = nextHeading;
    } else {
      const time = TIME_PREFIX.exec(row)?.groups?.time ?? heading?.time;
      lines.push({
        text: row.replace(TIME_PREFIX, '').replace(LIST_MARKER, ''),
        speaker: heading?.speaker,
        startMs: time ? parseTimeMs(time) : undefined,
      });
    }
  }
  return lines;
}

/** Moves "Maya: " from the text to `speaker`, which then holds until the next label. */
function applySpeakerPrefixes(lines: Line[]): Line[] {
  let speaker: string | undefined;
  return lines.map(line => {
    const match = line.speaker ? null : SPEAKER_PREFIX.exec(line.text);
    speaker = line.speaker ?? match?.groups?.speaker ?? speaker;
    return {...line, speaker, text: line.text.slice(match?.[0].length)};
  });
}

/** Joins the cues into which subtitles cut one sentence. */
function joinCutCues(lines: Line[]): Line[] {
  const joinedLines: Line[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    if (
      previous &&
      previous.speaker === line.speaker &&
      !/[.!?。！？]["”]?$/.test(previous.text) &&
      previous.text.length < MAX_SEGMENT_LENGTH / 4
    ) {
      previous.text += ` ${line.text}`;
    } else {
      joinedLines.push({...line});
    }
  }
  return joinedLines;
}

/** Turns typed notes, or a transcript as WebVTT, SubRip or plain text, into transcript segments. */
export function parseNoteText(text: string): TranscriptSegment[] {
  const rows = text
    .normalize('NFC')
    .split(/\r*\n|\r/)
    .map(row => row.replace(/[\s\p{Cc}]+/gu, ' ').trim());
  const hasCues = rows.some(row => CUE_TIMING.test(row));
  const rawLines = (hasCues ? readCueLines(rows) : readPlainLines(rows)).filter(line =>
    /[\p{L}\p{N}\p{Extended_Pictographic}]/u.test(line.text),
  );
  const hasSpeakers = hasCues
    ? SPEAKER_PREFIX.test(rawLines[0]?.text ?? '')
    : hasRecurringSpeakers(
        rawLines.map(line => line.text),
        SPEAKER_PREFIX,
      );
  const lines = hasSpeakers ? applySpeakerPrefixes(rawLines) : rawLines;

  // `startMs` identifies a segment, so it has to increase even where the source has no times.
  let startMs = -1;
  return (hasCues ? joinCutCues(lines) : lines).flatMap(line =>
    (line.text.match(SEGMENT_PIECE) ?? []).map(piece => {
      startMs = Math.max(startMs + 1, line.startMs ?? 0);
      return {speaker: line.speaker ?? '', startMs, text: piece.trim()};
    }),
  );
}
