#!/usr/bin/env bash
# Installs or upgrades Guest List on a Debian or Ubuntu server, behind Caddy. See docs/operator/one-server.md.
set -euo pipefail
umask 022

here=$(cd "$(dirname "$0")" && pwd)
# ROOT puts every file under another folder, as the tests do.
home=${ROOT:-}/opt/guestlist
data=${ROOT:-}/var/lib/guestlist
etc=${ROOT:-}/etc
command=${ROOT:-}/usr/local/bin/guestlist
settings=$etc/guestlist.env
node_releases=${NODE_RELEASES:-https://nodejs.org/dist/latest-v24.x}

step() { printf '\n== %s\n' "$1"; }
fail() {
  printf '\n%s\n' "$@" >&2
  exit 1
}
setting() { [[ ! -f $settings ]] || sed -n "s/^$1=//p" "$settings" | tail -n 1; }
# Copies a file from beside this script, with its @NAMES@ filled in.
fill() {
  mkdir -p "$(dirname "$2")"
  sed -e "s|@HOME@|$home|g; s|@DATA@|$data|g; s|@COMMAND@|$command|g; s|@SETTINGS@|$settings|g" \
    -e "s|@DOMAIN@|$domain|g; s|@PORT@|$port|g" "$here/$1" >"$2"
}

check_request() {
  [[ $domain =~ ^([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]+$ ]] ||
    fail 'Give the domain that points at this server, with no https://:' "  sudo bash $0 guests.example.com [PACKAGE.tgz]"
  [[ -z $package || -f $package ]] || fail "There is no file $package."
  [[ -w $etc ]] || fail 'Run this with sudo.'
  type apt-get systemctl &>/dev/null || fail 'This needs Debian or Ubuntu, with systemd.'
}

install_system_packages() {
  step 'Installing Caddy'
  apt-get update -qq
  # A new server is often still running its first automatic update.
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq -o DPkg::Lock::Timeout=600 caddy ca-certificates curl ||
    fail 'Caddy could not be installed. Debian has it from release 12, and Ubuntu from 24.04.'
  id guestlist &>/dev/null || useradd --system --user-group --home-dir "$data" --shell /usr/sbin/nologin guestlist
}

# The distributions' own Node is too old.
fetch_node() {
  step 'Fetching Node'
  local processor listed
  processor=$(uname -m | sed 's/x86_64/x64/; s/aarch64/arm64/')
  listed=$(curl -fsSL "$node_releases/SHASUMS256.txt" | grep -- "-linux-$processor\.tar\.gz$") ||
    fail "Found no Node for $processor at $node_releases."
  curl -fsSL --output "$work/${listed##* }" "$node_releases/${listed##* }"
  (cd "$work" && sha256sum --check --quiet <<<"$listed") || fail "Node's download is damaged. Run this again."
  mkdir -p "$home/next/node"
  tar -xzf "$work/${listed##* }" -C "$home/next/node" --strip-components=1 --no-same-owner
}

# The release is made ready beside the running one, which a failure here leaves alone.
prepare_release() (
  PATH=$home/next/node/bin:$PATH
  if [[ -z $package ]]; then
    step 'Building Guest List, which takes a few minutes'
    cd "$here/../.."
    npm run --silent build
    package=$work/$(npm pack --ignore-scripts --silent --pack-destination "$work" | tail -n 1)
  fi
  step 'Installing Guest List'
  npm install --prefix "$home/next" --ignore-scripts --no-audit --no-fund --loglevel=error "$(realpath "$package")"
  node "$home/next/node_modules/.bin/guestlist" --help >/dev/null
)

write_settings() {
  install -d -m 700 "$data"
  [[ -f $settings ]] || cp "$here/guestlist.env" "$settings"
  sed -i -e "\$a PUBLIC_URL=https://$domain" -e '/^PUBLIC_URL=/d' "$settings"
  chown guestlist:guestlist "$data"
  chown root:guestlist "$settings"
  chmod 640 "$settings"
  fill guestlist.sh "$command"
  chmod +x "$command"
  fill guestlist.service "$etc/systemd/system/guestlist.service"
  systemctl daemon-reload
  systemctl enable --quiet guestlist caddy
}

# No time limit: a large database is backed up and migrated before the server listens.
start_service() {
  systemctl start guestlist
  until curl -s --output /dev/null --max-time 10 "http://127.0.0.1:$port/health"; do
    systemctl is-active --quiet guestlist || return 1
    sleep 1
  done
}

switch_release() {
  step 'Starting Guest List'
  systemctl stop guestlist
  rm -rf "$home/previous"
  [[ ! -d $home/current ]] || mv "$home/current" "$home/previous"
  mv "$home/next" "$home/current"
  start_service && return
  systemctl stop guestlist
  journalctl --unit guestlist --lines 20 --no-pager >&2
  [[ -d $home/previous ]] || fail 'Guest List did not start. Its log is above.'
  mv "$home/current" "$home/next"
  mv "$home/previous" "$home/current"
  start_service || fail "Neither release starts. Restore a backup from $data/backups/before-upgrade."
  fail 'The new release did not start, so the one before it is running again. The log is above.'
}

serve_https() {
  step "Getting a certificate for $domain"
  fill guestlist.caddy "$etc/caddy/guestlist.caddy"
  grep -qx 'import guestlist.caddy' "$etc/caddy/Caddyfile" || printf '\nimport guestlist.caddy\n' >>"$etc/caddy/Caddyfile"
  systemctl reload-or-restart caddy || fail 'Caddy did not start. Does another web server have port 80 or 443?'
  curl -fs --output /dev/null --max-time 10 --retry 60 --retry-delay 2 --retry-max-time 120 --retry-all-errors \
    "https://$domain/health" ||
    fail "Guest List is running, but https://$domain does not answer." \
      "Check that the domain points at this server and that ports 80 and 443 are open. \`journalctl -u caddy\` says more." \
      "Caddy keeps trying. Once it answers, \`sudo guestlist start-page\` prints the link to begin with."
}

installed_at=$(setting PUBLIC_URL)
domain=${1:-${installed_at#https://}}
domain=${domain,,}
package=${2:-}
port=$(setting PORT)
port=${port:-3000}
check_request
work=$(mktemp -d)
trap 'rm -rf "$work" "$home/next"' EXIT
rm -rf "$home/next"

install_system_packages
fetch_node
prepare_release
write_settings
switch_release
serve_https

page=$("$command" start-page)
step 'Guest List is running'
[[ $page != *'#'* ]] || echo 'Create the administrator with this one-time link:'
echo "  $page"
