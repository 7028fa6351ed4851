#!/usr/bin/env bash
# Loads the output of backup.sh into the empty database at DATABASE_URL, and into MEDIA_DIRECTORY if that is set.
# A database that already has the tables is refused and left unchanged.
set -euo pipefail
backup_directory=${1:?usage: restore.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?is not set}"

pg_restore --dbname="$DATABASE_URL" --no-owner --no-privileges --single-transaction "$backup_directory/database.dump"
if [[ -n ${MEDIA_DIRECTORY:-} ]]; then
  rsync --archive "$backup_directory/media/" "$MEDIA_DIRECTORY/"
fi
