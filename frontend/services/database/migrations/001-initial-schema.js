export const INITIAL_SCHEMA = `
CREATE TABLE videos (
  id TEXT PRIMARY KEY,
  url TEXT NOT NULL,
  canonicalUrl TEXT NOT NULL UNIQUE,
  platform TEXT NOT NULL,
  title TEXT NOT NULL,
  titleEdited INTEGER NOT NULL,
  fetchedTitle TEXT,
  thumbnailUrl TEXT,
  thumbnailPath TEXT,
  thumbnailRepairedAt INTEGER,
  authorName TEXT,
  note TEXT NOT NULL,
  language TEXT,
  contentType TEXT,
  metaStatus TEXT NOT NULL CHECK (metaStatus IN ('pending', 'ok', 'failed')),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  searchText TEXT NOT NULL,
  sortKey TEXT NOT NULL
) STRICT;

-- One covering index per sort order, so a search scans the index and never reads the table.
CREATE INDEX videosByDate ON videos (createdAt, id, platform, searchText);
CREATE INDEX videosByTitle ON videos (sortKey, id, platform, searchText);

-- Short links that resolved to a video.
CREATE TABLE shortLinks (
  shortUrl TEXT PRIMARY KEY,
  videoId TEXT NOT NULL REFERENCES videos ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
CREATE INDEX shortLinksByVideo ON shortLinks (videoId);

-- AUTOINCREMENT never reuses an id, so a late result cannot match a replaced or deleted job.
CREATE TABLE metadataJobs (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  videoId TEXT NOT NULL UNIQUE REFERENCES videos ON DELETE CASCADE,
  attemptCount INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE tags (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  color TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  lastUsedAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE videoTags (
  videoId TEXT NOT NULL REFERENCES videos ON DELETE CASCADE,
  tagId TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
  source TEXT NOT NULL CHECK (source IN ('user', 'ai_accepted')),
  PRIMARY KEY (videoId, tagId)
) STRICT, WITHOUT ROWID;
CREATE INDEX videoTagsByTag ON videoTags (tagId);

CREATE TABLE tagSuggestions (
  id TEXT PRIMARY KEY,
  videoId TEXT NOT NULL REFERENCES videos ON DELETE CASCADE,
  tagName TEXT NOT NULL,
  existingTagId TEXT REFERENCES tags ON DELETE SET NULL,
  confidence REAL NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'accepted', 'rejected')),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX tagSuggestionsByVideo ON tagSuggestions (videoId);
CREATE INDEX tagSuggestionsByTag ON tagSuggestions (existingTagId);

CREATE TABLE suggestionRequests (
  videoId TEXT PRIMARY KEY REFERENCES videos ON DELETE CASCADE,
  status TEXT NOT NULL CHECK (status IN ('succeeded', 'failed')),
  attemptCount INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE tagHabits (
  tagId TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
  platform TEXT NOT NULL,
  contentType TEXT NOT NULL,
  acceptCount INTEGER NOT NULL,
  rejectCount INTEGER NOT NULL,
  PRIMARY KEY (tagId, platform, contentType)
) STRICT, WITHOUT ROWID;

-- Rejections of suggested names that are not tags.
CREATE TABLE nameRejections (
  suggestionKey TEXT NOT NULL,
  platform TEXT NOT NULL,
  contentType TEXT NOT NULL,
  rejectCount INTEGER NOT NULL,
  PRIMARY KEY (suggestionKey, platform, contentType)
) STRICT, WITHOUT ROWID;

-- The settings record, one JSON value per key. A missing key has its default value.
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE libraryRevision (revision INTEGER NOT NULL) STRICT;
INSERT INTO libraryRevision VALUES (0);
`;
