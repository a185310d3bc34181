#!/usr/bin/env bash
# What the three files beside this one do when they are double-clicked. Its arguments go to `guestlist`.
cd "$(dirname "$0")/../.." || exit

# A file manager does not read the shell's profile, which is where Node's installers add themselves.
PATH="$PATH:/usr/local/bin:/opt/homebrew/bin:$HOME/.volta/bin"
# shellcheck source=/dev/null
command -v node >/dev/null || { [[ -s $HOME/.nvm/nvm.sh ]] && source "$HOME/.nvm/nvm.sh"; }

# A Mac opens a terminal by itself. Most Linux desktops do not, and the first start has minutes of progress to show.
if [[ ! -t 1 && -n ${DISPLAY:-}${WAYLAND_DISPLAY:-} ]]; then
  for terminal in 'gnome-terminal --' 'ptyxis --' 'konsole -e' 'xfce4-terminal -x' 'x-terminal-emulator -e' 'xterm -e'; do
    # shellcheck disable=SC2086 # It holds a program and its option.
    command -v "${terminal% *}" >/dev/null && exec $terminal bash "$PWD/install/mac-and-linux/launch.sh" "$@"
  done
fi

launch() {
  if ! command -v node >/dev/null; then
    echo 'Install Node 24 from https://nodejs.org, and open this file again.'
    echo 'Instale o Node 24 de https://nodejs.org e abra este arquivo de novo.'
    return 1
  fi
  if [[ $1 != quit || ! -f dist/server/guestlist.js ]]; then npm run --silent build || return; fi
  node dist/server/guestlist.js "$@"
}

launch "$@"
status=$?
# Some terminals close with the program, before its last words can be read.
[[ -t 0 ]] && read -r -p $'\nPress Enter to close this window. Aperte Enter para fechar esta janela.'
exit $status
