import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {
  INFO_PLIST,
  MAIN_MANIFEST,
  readElements,
  readInfoPlist,
  RELEASE_MANIFEST,
} from './nativeFiles';
import {nativeLibraries} from './nativeLibraries';

const TAGS = ['uses-permission', 'uses-permission-sdk-23'];

function libraryManifests(): string[] {
  return nativeLibraries().flatMap(({folder}) =>
    readdirSync(folder, {recursive: true, encoding: 'utf8'})
      .filter(file => file.endsWith(join('main', 'AndroidManifest.xml')))
      .map(file => join(folder, file)),
  );
}

function requests(manifest: string): string[] {
  return TAGS.flatMap(tag => readElements(manifest, tag))
    .flatMap(element => element.getAttribute('android:name') ?? [])
    .map(permission => `${manifest} asks for ${permission}`);
}

function releaseRemovesAll(tag: string): boolean {
  return readElements(RELEASE_MANIFEST, tag).some(
    element => element.getAttribute('tools:node') === 'removeAll',
  );
}

/**
 * Only Gradle sees the manifests inside AARs, so the release manifest must
 * remove whatever they ask for. A library's own request is a fault all the
 * same, because that library would break in a release and not before.
 */
export function permissionFaults(): string[] {
  return [
    ...[MAIN_MANIFEST, RELEASE_MANIFEST, ...libraryManifests()].flatMap(
      requests,
    ),
    ...TAGS.filter(tag => !releaseRemovesAll(tag)).map(
      tag => `${RELEASE_MANIFEST} lets an AAR merge in a <${tag}>`,
    ),
    ...Object.keys(readInfoPlist())
      .filter(key => key.includes('UsageDescription'))
      .map(key => `${INFO_PLIST} has ${key}`),
  ];
}
