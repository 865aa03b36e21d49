export async function getRevision(connection) {
  const { revision } = await connection.getRow('SELECT revision FROM libraryRevision');
  return revision;
}

export async function incrementRevision(transaction) {
  await transaction.execute('UPDATE libraryRevision SET revision = revision + 1');
}
