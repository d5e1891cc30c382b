# Functions that the scripts in this directory share.

fail() {
  echo "$1" >&2
  exit 1
}

find_free_port() {
  node -e "
    const server = net.createServer().listen(0, '127.0.0.1', () => {
      process.stdout.write(String(server.address().port));
      server.close();
    });"
}

# Usage: wait_for_url URL PROCESS_ID. Fails when the process exits first, or after five minutes.
wait_for_url() {
  local deadline=$((SECONDS + 300))
  until curl --silent --fail --noproxy '*' --max-time 300 --output /dev/null "$1"; do
    kill -0 "$2" 2>/dev/null || fail "Process $2 exited before $1 answered."
    ((SECONDS < deadline)) || fail "$1 did not answer."
    sleep 1
  done
}
