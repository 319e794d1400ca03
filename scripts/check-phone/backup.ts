import {isOurs, type BundledModule} from './bundledModules';
import {
  INFO_PLIST,
  MAIN_MANIFEST,
  readElements,
  readInfoPlist,
} from './nativeFiles';

const RULES = 'android/app/src/main/res/xml/data_extraction_rules.xml';

const APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:fullBackupContent': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
};

const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

function ruleFaults(section: string): string[] {
  const excluded = readElements(RULES, 'exclude')
    .filter(rule => rule.parentNode?.nodeName === section)
    .filter(rule => rule.getAttribute('path') === '.')
    .map(rule => rule.getAttribute('domain'));
  return DOMAINS.filter(domain => !excluded.includes(domain)).map(
    domain => `${RULES} leaves ${domain} in ${section}`,
  );
}

export function backupSettingFaults(): string[] {
  const [application] = readElements(MAIN_MANIFEST, 'application');
  return [
    ...Object.entries(APPLICATION_ATTRIBUTES)
      .filter(([name, value]) => application?.getAttribute(name) !== value)
      .map(([name, value]) => `${MAIN_MANIFEST} lacks ${name}="${value}"`),
    ...['cloud-backup', 'device-transfer'].flatMap(ruleFaults),
    ...(readInfoPlist().RCTAsyncStorageExcludeFromBackup === true
      ? []
      : [`${INFO_PLIST} must turn RCTAsyncStorageExcludeFromBackup on`]),
  ];
}

/**
 * On iOS the JavaScript chooses where files go. Only SQLite's 'default'
 * location and async-storage's default export are marked as not for backup.
 */
export function storageLocationFaults(modules: BundledModule[]): string[] {
  const ours = modules.filter(isOurs);
  return [
    ...ours
      .filter(({imports}) =>
        imports.some(({file}) =>
          file.includes('/react-native-sqlite-storage/'),
        ),
      )
      .filter(({code}) => !/location: ['"]default['"]/.test(code))
      .map(({file}) => `${file} must open SQLite with location: 'default'`),
    ...ours
      .filter(({code}) => code.includes('.createAsyncStorage'))
      .map(({file}) => `${file} must use async-storage's default export`),
  ];
}
