.icon {
  display: inline-block;
  flex: none;
  width: var(--icon-size, 20px);
  height: var(--icon-size, 20px);
  background: currentColor;
  mask-image: var(--icon);
  mask-size: contain;
  mask-position: center;
  mask-repeat: no-repeat;
  forced-color-adjust: none;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.icon-badge-check {
  --icon: url("lucide-static/icons/badge-check.svg");
}
.icon-ban {
  --icon: url("lucide-static/icons/ban.svg");
}
.icon-book-open {
  --icon: url("lucide-static/icons/book-open.svg");
}
.icon-check {
  --icon: url("lucide-static/icons/check.svg");
}
.icon-chevron-left {
  --icon: url("lucide-static/icons/chevron-left.svg");
}
.icon-circle-alert {
  --icon: url("lucide-static/icons/circle-alert.svg");
}
.icon-circle-x {
  --icon: url("lucide-static/icons/circle-x.svg");
}
.icon-clock {
  --icon: url("lucide-static/icons/clock.svg");
}
.icon-download {
  --icon: url("lucide-static/icons/download.svg");
}
.icon-ellipsis {
  --icon: url("lucide-static/icons/ellipsis.svg");
}
.icon-file-text {
  --icon: url("lucide-static/icons/file-text.svg");
}
.icon-info {
  --icon: url("lucide-static/icons/info.svg");
}
.icon-loader-circle {
  --icon: url("lucide-static/icons/loader-circle.svg");
  animation: spin 1s linear infinite;
}
.icon-mail {
  --icon: url("lucide-static/icons/mail.svg");
}
.icon-pen-line {
  --icon: url("lucide-static/icons/pen-line.svg");
}
.icon-phone {
  --icon: url("lucide-static/icons/phone.svg");
}
.icon-shield-alert {
  --icon: url("lucide-static/icons/shield-alert.svg");
}
.icon-shield-check {
  --icon: url("lucide-static/icons/shield-check.svg");
}
.icon-shield-question-mark {
  --icon: url("lucide-static/icons/shield-question-mark.svg");
}
.icon-smartphone {
  --icon: url("lucide-static/icons/smartphone.svg");
}
.icon-undo-2 {
  --icon: url("lucide-static/icons/undo-2.svg");
}
.icon-unlink {
  --icon: url("lucide-static/icons/unlink.svg");
}
.icon-wifi-off {
  --icon: url("lucide-static/icons/wifi-off.svg");
}
.icon-x {
  --icon: url("lucide-static/icons/x.svg");
}
.icon-zoom-in {
  --icon: url("lucide-static/icons/zoom-in.svg");
}
.icon-zoom-out {
  --icon: url("lucide-static/icons/zoom-out.svg");
}
