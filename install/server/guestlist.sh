#!/bin/sh
# The guestlist command, with the service's Node, settings and user. Each upgrade rewrites it.
[ "$(id -u)" != 0 ] || as_service='runuser -u guestlist --'
cd @DATA@ || exit
exec $as_service env DATA_DIR=@DATA@ @HOME@/current/node/bin/node --env-file=@SETTINGS@ \
  @HOME@/current/node_modules/.bin/guestlist "$@"
