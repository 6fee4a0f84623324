import { collapseWhitespace } from '../parsing/html';

const MAX_NOTE_LENGTH = 2000;
/** Matches a whole or partly masked student ID, and the wording that introduces students' names. */
const STUDENT_REFERENCE_PATTERN = new RegExp(
  [
    String.raw`[A-Z]\d[\d*○OX]{6,}|(?<![\d-])\d{8,9}(?![\d-])`,
    '(?:學生|同學|研究生|姓名|名單|學號|修課者|選課者)(?:如下)?[:為]',
    String.raw`(?:修課|選課|修習|指導)學生(?![須需請應必得可不])`,
    // "Only for <2-4 characters>" is a name, unless the characters denote a group.
    String.raw`限(?:(?![系班組生級所籍者人長程男女])\p{Script=Han}){2,4}(?:、|同學|修習|修課|選修|選課)`,
  ].join('|'),
  'iu',
);
/** A semicolon or a line break does not end a sentence, because either can separate listed names. */
const SENTENCE_BOUNDARY_PATTERN = /(?<=。)|(?=※)/;

/** Drops each sentence of `note` that identifies a student. */
export function removeStudentReferences(note: string): string {
  const sentences = note
    .replaceAll('~r~n', '\n')
    .split(SENTENCE_BOUNDARY_PATTERN)
    .filter(
      sentence => !STUDENT_REFERENCE_PATTERN.test(sentence.normalize('NFKC').replace(/\s/g, '')),
    );
  return collapseWhitespace(sentences.join('')).slice(0, MAX_NOTE_LENGTH);
}
