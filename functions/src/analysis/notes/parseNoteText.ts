import {stripVTControlCharacters} from 'node:util';
import countBy from 'lodash/countBy';
import unescape from 'lodash/unescape';
import type {TranscriptSegment} from '../../../../core/interactions/types';
import {SECOND_MS} from '../../../../core/time/durations';

const TIME = String.raw`(?<time>(?:\d{1,2}:)?\d{1,3}:\d\d(?:[.,]\d{1,3})?)`;
const NAME = String.raw`(?<speaker>[\p{Lu}\p{Lo}][\p{L}\p{M}'’.-]{0,24}(?:,? [\p{L}\p{M}\d'’.()/-]{1,24}){0,3})`;
const WEB_VTT_HEADER = /^WEBVTT\b/;
/** A cue's time has seconds, unlike the "10:00 --> 11:00" of an agenda. */
const CUE_TIMING = new RegExp(String.raw`^(?=\d+:\d+[:.,])${TIME}\s*-->`);
/** "Maya Chen  0:15" or "[Maya Chen] 10:02:15", on a line above the words. */
const SPEAKER_HEADING = new RegExp(String.raw`^\[?${NAME}\]? \(?${TIME}\)?:?$`, 'u');
/** "[0:15] Hello", "00:00:15 Hello" or "Maya (0:15): Hello". */
const INLINE_TIME = new RegExp(
  String.raw`(?:^\[|^(?=\d+:\d\d:)| [[(](?=[\d:.]+[\])]:))${TIME}[\])]? ?`,
);
const TIME_ROW = new RegExp(String.raw`^\[?${TIME}\]?$`);
const SPEAKER_PREFIX = new RegExp(String.raw`^${NAME} ?(?:: |：)`, 'u');
const VOICE_TAG = /<v(?:\.[^ >]{1,40})? ([^>]{1,80})>/;
const CUE_MARKUP = /<\/?[a-z\d][^<>]{0,120}>|\{\\[^{}]{0,40}\}/gi;
const LIST_MARKER = /^(?:[-–*•]|#{1,6}|\d{1,2}[.)](?! \p{L}+ \d)) (?:\[ \] )?/u;
const BOLD_MARKER = /\*\*/g;
const UNSPACED_ENDING = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}、，]$/u;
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

function joinTexts(first: string, second: string): string {
  return [first, second].join(UNSPACED_ENDING.test(first) ? '' : ' ').trim();
}

/** Reads WebVTT or SubRip cues and any notes around them, but no identifiers or WebVTT metadata. */
function readCueLines(rows: string[]): Line[] {
  const headerIndex = rows.findIndex(row => WEB_VTT_HEADER.test(row));
  const lines: Line[] = [];
  let cue: Line | null = null;
  for (const [index, row] of rows.entries()) {
    const time = CUE_TIMING.exec(row)?.groups?.time;
    const isAboveTiming = CUE_TIMING.test(rows[index + 1] ?? '');
    const isNumber = /^\d+$/.test(row);
    const isInWebVtt = headerIndex >= 0 && index >= headerIndex;
    if (time) {
      cue = {text: '', startMs: parseTimeMs(time)};
      lines.push(cue);
    } else if (row === '' && cue?.text) {
      cue = null;
    } else if (cue && !(isNumber && isAboveTiming)) {
      cue.speaker ??= VOICE_TAG.exec(row)?.[1];
      cue.text = joinTexts(cue.text, unescape(row.replace(CUE_MARKUP, '').replace(/&nbsp;/g, ' ')));
    } else if (!isNumber && !isAboveTiming && !isInWebVtt) {
      lines.push({text: row});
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
    } else if (TIME_ROW.test(row)) {
      heading = {...heading, ...TIME_ROW.exec(row)?.groups};
    } else {
      const time = INLINE_TIME.exec(row)?.groups?.time ?? heading?.time;
      lines.push({
        text: row.replace(INLINE_TIME, '').replace(LIST_MARKER, ''),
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
      previous?.startMs !== undefined &&
      line.startMs !== undefined &&
      previous.speaker === line.speaker &&
      !/[.!?。！？]["”]?$/.test(previous.text) &&
      previous.text.length < MAX_SEGMENT_LENGTH / 4
    ) {
      previous.text = joinTexts(previous.text, line.text);
    } else {
      joinedLines.push({...line});
    }
  }
  return joinedLines;
}

/** Turns typed notes, or a transcript as WebVTT, SubRip or plain text, into transcript segments. */
export function parseNoteText(text: string): TranscriptSegment[] {
  const rows = stripVTControlCharacters(text)
    .normalize('NFC')
    .replace(BOLD_MARKER, '')
    .split(/\r*\n|\r/)
    .map(row => row.replace(/[\s\p{Cc}]+/gu, ' ').trim());
  const hasCues = rows.some(row => CUE_TIMING.test(row) || WEB_VTT_HEADER.test(row));
  const rawLines = (hasCues ? readCueLines(rows) : readPlainLines(rows)).filter(line =>
    /[\p{L}\p{N}\p{Extended_Pictographic}]/u.test(line.text),
  );
  const texts = rawLines.map(line => line.text);
  const hasSpeakers =
    (hasCues && SPEAKER_PREFIX.test(texts[0] ?? '')) || hasRecurringSpeakers(texts, SPEAKER_PREFIX);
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
