#!/bin/sh
# Stands in for a PDF worker that has started Tesseract. The grandchild holds the pipe beside the
# link to this script open for as long as it lives.
(sleep 30 && echo survived) >"$(dirname "$0")/pipe" &
wait
