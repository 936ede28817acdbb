#!/bin/sh
# Starts the built API. Arguments go to Node, such as --env-file=.env.
set -e

# Image buffers fragment glibc's per-thread arenas, so that resident memory would keep growing.
# glibc reads this limit only at process start; other allocators ignore it.
export MALLOC_ARENA_MAX=2

# With exec, Node replaces the shell and receives SIGTERM.
exec node "$@" "$(dirname "$0")/dist/main.js"
