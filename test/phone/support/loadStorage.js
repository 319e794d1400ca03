/** The storage code and its library, loaded afresh on a phone. */
export function loadStorage(phone) {
  phone.resetJavaScript();
  const {openPhoneDatabase} = require('../../../src/storage/openPhoneDatabase');
  const {
    createSqliteRepository,
  } = require('../../../src/storage/sqliteRepository');
  return {
    openPhoneDatabase,
    repository: createSqliteRepository(openPhoneDatabase),
  };
}
