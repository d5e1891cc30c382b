# A temporary PostgreSQL cluster that is removed when the calling script exits.

# PostgreSQL refuses to run as root.
run_postgres_program() {
  local binary_directory
  binary_directory=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort --version-sort | tail -n 1)
  (cd / && runuser --user postgres -- "$binary_directory/$1" "${@:2}")
}

stop_postgres() {
  run_postgres_program pg_ctl stop --pgdata "$cluster_directory" --mode immediate --silent || true
  rm -rf "$cluster_directory"
}

# Exports DATABASE_URL.
start_postgres() {
  local port
  port=$(find_free_port)
  cluster_directory=$(mktemp --directory /tmp/tickback-postgres.XXXXXX)
  chown postgres "$cluster_directory"
  trap stop_postgres EXIT

  run_postgres_program initdb --pgdata "$cluster_directory" --auth trust --encoding UTF8 \
    --locale C.UTF-8 --no-sync >/dev/null
  run_postgres_program pg_ctl start --pgdata "$cluster_directory" --wait --silent \
    --log "$cluster_directory/server.log" \
    --options "-h 127.0.0.1 -p $port -k $cluster_directory -c fsync=off -c max_connections=200"
  run_postgres_program createdb --host 127.0.0.1 --port "$port" tickback
  export DATABASE_URL="postgres://postgres@127.0.0.1:$port/tickback"
}
