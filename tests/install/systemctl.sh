#!/usr/bin/env bash
# Stands in for systemd under $ROOT: it runs a unit's own ExecStart and ExecReload, and supervises nothing.
unit=${*: -1}
pidfile=$ROOT/$unit.pid
line() { sed -n "s/^$1=//p" "$ROOT/etc/systemd/system/$unit.service"; }
# A process that has ended is listed, in state Z, until something collects it.
is_active() { [[ -f $pidfile ]] && grep -qs '^State:\s[^Z]' "/proc/$(<"$pidfile")/status"; }
start() {
  bash -c "exec $(line ExecStart)" >>"$ROOT/$unit.log" 2>&1 </dev/null &
  echo $! >"$pidfile"
}

case $1 in
start) start ;;
is-active) is_active ;;
reload-or-restart) if is_active; then bash -c "$(line ExecReload)"; else start; fi ;;
stop)
  is_active && kill "$(<"$pidfile")"
  while is_active; do sleep 0.1; done
  rm -f "$pidfile"
  ;;
daemon-reload | enable) ;;
*) exit 1 ;;
esac
