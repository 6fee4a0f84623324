import { existsSync } from 'node:fs';
import { basename, dirname, parse as parsePath } from 'node:path';
import plist from '@expo/plist';
import { DOMParser, onWarningStopParsing, type Document } from '@xmldom/xmldom';
import { difference } from 'es-toolkit';
import * as z from 'zod';
import { listCaptures, listNativeFiles, readText } from './files';

const ANDROID_DIRECTORY_BY_LANGUAGE = {
  en: 'values',
  'zh-Hant': 'values-b+zh+Hant',
  'zh-Hans': 'values-b+zh+Hans',
  ja: 'values-ja',
  ko: 'values-ko',
  vi: 'values-vi',
  id: 'values-in',
  th: 'values-th',
  es: 'values-es',
};
const RESOURCE_REFERENCE =
  /(?:@|(?<![.\w])R\.)((?:color|drawable|id|layout|mipmap|string|style|xml)[/.][\w.]+)/g;

const stringCatalogSchema = z.object({
  strings: z.record(z.string(), z.object({ localizations: z.record(z.string(), z.unknown()) })),
});

function parseXml(path: string): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(path), 'text/xml');
}

export function checkResourceSyntax(): string[] {
  return listNativeFiles(/\.(xml|storyboard|xcscheme|plist|entitlements|xcprivacy)$/).flatMap(
    path => {
      try {
        if (parseXml(path).documentElement?.tagName === 'plist') plist.parse(readText(path));
        return [];
      } catch (error) {
        return `${path}: ${String(error)}`;
      }
    },
  );
}

/** The resources that an Android resource file defines, as `type/name`. */
function listResourceNames(path: string): string[] {
  const type = basename(dirname(path)).replace(/-.*/, '');
  if (type === 'values') {
    return [...parseXml(path).getElementsByTagName('*')]
      .filter(element => element.hasAttribute('name'))
      .map(element => `${element.tagName}/${element.getAttribute('name') ?? ''}`);
  }
  const ids = type === 'layout' ? listCaptures(readText(path), /@\+(id\/\w+)/g) : [];
  return [`${type}/${parsePath(path).name}`, ...ids];
}

export function checkAndroidReferences(): string[] {
  const resourceNames = listNativeFiles(/\/res\//).flatMap(listResourceNames);
  const classNames = listNativeFiles(/\.kt$/).flatMap(path =>
    listCaptures(readText(path), /\bclass (\w+)/g),
  );
  return listNativeFiles(/\.(kt|xml)$/).flatMap(path => {
    const text = readText(path);
    const usedResources = listCaptures(text, RESOURCE_REFERENCE)
      .map(reference => reference.replace(/[/.]/, '/'))
      // AppCompat defines these.
      .filter(name => !name.includes('/abc_'));
    const usedClasses = listCaptures(
      text,
      /<(?:activity|application|receiver|service)\s+android:name="\.(\w+)"/g,
    );
    return [
      ...difference(usedResources, resourceNames),
      ...difference(usedClasses, classNames),
    ].map(name => `${path} refers to the undefined ${name}`);
  });
}

function checkStringCatalog(path: string): string[] {
  const { strings } = stringCatalogSchema.parse(JSON.parse(readText(path)));
  return Object.entries(strings).flatMap(([key, { localizations }]) =>
    difference(Object.keys(ANDROID_DIRECTORY_BY_LANGUAGE), Object.keys(localizations)).map(
      language => `${path} lacks "${key}" in ${language}`,
    ),
  );
}

function checkAndroidStrings(defaultPath: string): string[] {
  return Object.values(ANDROID_DIRECTORY_BY_LANGUAGE).flatMap(directory => {
    const path = defaultPath.replace('/values/', `/${directory}/`);
    const names = existsSync(path) ? listResourceNames(path) : [];
    return difference(listResourceNames(defaultPath), names).map(name => `${path} lacks ${name}`);
  });
}

export function checkTranslations(): string[] {
  return [
    ...listNativeFiles(/\.xcstrings$/).flatMap(checkStringCatalog),
    ...listNativeFiles(/^modules\/.*\/values\/strings\.xml$/).flatMap(checkAndroidStrings),
  ];
}
