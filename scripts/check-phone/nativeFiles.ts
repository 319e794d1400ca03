import {readFileSync} from 'node:fs';
import {DOMParser, type Element} from '@xmldom/xmldom';
import {parse, type PlistObject} from 'plist';

export const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
export const INFO_PLIST = 'ios/Lull/Info.plist';

export function readElements(file: string, tag: string): Element[] {
  const xml = readFileSync(file, 'utf8');
  const root = new DOMParser().parseFromString(xml, 'text/xml');
  return Array.from(root.getElementsByTagName(tag));
}

export function readInfoPlist(): PlistObject {
  return parse(readFileSync(INFO_PLIST, 'utf8')) as PlistObject;
}
