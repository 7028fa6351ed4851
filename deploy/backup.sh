#!/usr/bin/env bash
# Copies the database at DATABASE_URL, and the files in MEDIA_DIRECTORY if that is set, while the server runs.
# Each run replaces the previous backup.
set -euo pipefail
backup_directory=${1:?usage: backup.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?is not set}"
umask 077
mkdir -p "$backup_directory"

copy_media() {
  [[ -n ${MEDIA_DIRECTORY:-} ]] || return 0
  # Status 24 means that the server deleted a file during the copy.
  rsync --archive "$@" "$MEDIA_DIRECTORY/" "$backup_directory/media/" || [[ $? == 24 ]]
}

# Fails before any file of the previous backup is deleted.
psql --dbname="$DATABASE_URL" --command=''
# The first pass has the files that are deleted during the dump, and the second those that are added.
copy_media --delete
pg_dump --dbname="$DATABASE_URL" --format=custom --file="$backup_directory/database.dump.partial"
copy_media
mv "$backup_directory/database.dump.partial" "$backup_directory/database.dump"
