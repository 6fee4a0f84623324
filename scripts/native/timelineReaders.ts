import { difference } from 'es-toolkit';
import { TIMELINE_VERSION } from '@/device/timeline';
import { destinations } from '@/shared/navigation/destinations';
import { listCaptures, listNativeFiles, readText } from './files';

interface ShapeSource {
  path: string;
  /** Captures the name and the body of each top-level type. */
  typePattern: RegExp;
  fieldPattern: RegExp;
}

const TYPESCRIPT_SHAPE: ShapeSource = {
  path: 'src/device/timeline.ts',
  typePattern: /^export interface (\w+) \{(.*?)^\}/gms,
  fieldPattern: /^ {2}(\w+)\??:/gm,
};
const SWIFT_READER: ShapeSource = {
  path: 'ios/Shared/AppTimeline.swift',
  typePattern: /^struct (\w+): Codable(.*?)^\}/gms,
  fieldPattern: /^ {2}let (\w+):/gm,
};
const KOTLIN_READER: ShapeSource = {
  path: 'modules/system-extensions/android/src/main/java/app/nextbell/extensions/AppTimeline.kt',
  typePattern: /^class (\w+)\(json(.*?)^\}/gms,
  fieldPattern: /json\.get\w+\("(\w+)"/g,
};
/** Notifee shows Android's countdowns, and its shortcuts have only a title. */
const IOS_ONLY_FIELD = /^(Countdown\.\w+|AppTimeline\.countdowns|SystemLink\.(detail|keywords))$/;

/** Returns names of the form `Type.field`. */
function listFields({ path, typePattern, fieldPattern }: ShapeSource): string[] {
  return [...readText(path).matchAll(typePattern)].flatMap(([, typeName = '', body = '']) =>
    listCaptures(body, fieldPattern).map(field => `${typeName}.${field}`),
  );
}

function checkReader(reader: ShapeSource, expectedFields: string[]): string[] {
  const fields = listFields(reader);
  const [version] = listCaptures(readText(reader.path), /timeline_?version = (\d+)/gi);
  return [
    ...difference(expectedFields, fields).map(field => `lacks ${field}`),
    ...difference(fields, expectedFields).map(field => `reads the unknown field ${field}`),
    ...(Number(version) === TIMELINE_VERSION ? [] : [`must read version ${TIMELINE_VERSION}`]),
  ].map(message => `${reader.path} ${message}`);
}

export function checkTimelineReaders(): string[] {
  const fields = listFields(TYPESCRIPT_SHAPE);
  const androidFields = fields.filter(field => !IOS_ONLY_FIELD.test(field));
  return [...checkReader(SWIFT_READER, fields), ...checkReader(KOTLIN_READER, androidFields)];
}

/** Checks the `nextbell://` literals in native code. */
export function checkLinks(): string[] {
  const destinationPaths = Object.values(destinations).map(({ path }) => path);
  return listNativeFiles(/\.(kt|swift)$/).flatMap(path =>
    difference(listCaptures(readText(path), /"nextbell:\/\/([\w/-]+)/g), destinationPaths).map(
      link => `${path} links to the unknown destination ${link}`,
    ),
  );
}
