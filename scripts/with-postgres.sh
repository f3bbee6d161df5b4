#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback, from Debian's package.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
dir=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { process.stdout.write(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_postgres() { (cd "$dir" && if [ "$(id -u)" = 0 ]; then runuser -u postgres -- "$@"; else "$@"; fi); }
[ "$(id -u)" != 0 ] || chown postgres "$dir"
trap 'as_postgres "$bin/pg_ctl" -D data -m immediate stop >/dev/null; rm -rf "$dir"' EXIT

as_postgres "$bin/initdb" -D data -U postgres -A trust -E UTF8 >/dev/null
as_postgres "$bin/pg_ctl" -D data -l log -w -o "-h 127.0.0.1 -p $port -k $dir -c max_connections=300" start >/dev/null
TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
