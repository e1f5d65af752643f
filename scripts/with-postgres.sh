#!/bin/sh
# Runs a command with TEST_DATABASE_URL set to a private PostgreSQL cluster on loopback, then deletes the cluster.
# The programs are those of Debian's postgresql package, or those in POSTGRES_BIN.
set -eu

bin=${POSTGRES_BIN:-$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)}
if [ ! -x "$bin/initdb" ]; then
  echo "PostgreSQL was not found. Install the postgresql package, or set POSTGRES_BIN to the folder of initdb." >&2
  exit 1
fi

folder=$(mktemp -d)
owner=
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  owner="setpriv --reuid=postgres --regid=postgres --clear-groups"
fi

cluster() {
  (cd "$folder" && $owner "$bin/pg_ctl" --silent --pgdata="$folder/data" "$@")
}

trap 'cluster stop --mode=immediate || true; rm -rf "$folder"' EXIT
trap 'exit 130' INT TERM

# A password, since other users of this computer can reach loopback too.
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"
chmod a+r "$folder/password"
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(`${s.address().port}`); s.close(); })')

cluster init -o "--username=tenvotes --pwfile=password --auth=scram-sha-256 --encoding=UTF8 --locale=C --no-sync"
# No test cuts the power, so nothing needs to reach the disk. The benchmark sets POSTGRES_FSYNC=on.
cluster start --log="$folder/log" -o "-h 127.0.0.1 -p $port -k '' -c fsync=${POSTGRES_FSYNC:-off} -c max_connections=300"

TEST_DATABASE_URL="postgres://tenvotes:$password@127.0.0.1:$port/postgres" "$@"
