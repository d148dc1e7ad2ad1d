/* Ionicons, drawn as masks so that they take the text color. */

.icon::before,
.disclosure > summary::after {
  content: '';
  display: block;
  flex: none;
  width: 1.2em;
  height: 1.2em;
  background: currentColor;
  forced-color-adjust: preserve-parent-color;
}

.icon-add::before {
  -webkit-mask-image: url('icons/add.svg');
}

.icon-alert-circle::before {
  -webkit-mask-image: url('icons/alert-circle.svg');
}

.icon-calendar::before {
  -webkit-mask-image: url('icons/calendar.svg');
}

.icon-call::before {
  -webkit-mask-image: url('icons/call.svg');
}

.icon-chatbubble::before {
  -webkit-mask-image: url('icons/chatbubble.svg');
}

.icon-checkmark-circle::before {
  -webkit-mask-image: url('icons/checkmark-circle.svg');
}

.icon-chevron-back::before {
  -webkit-mask-image: url('icons/chevron-back.svg');
}

.disclosure > summary::after {
  -webkit-mask-image: url('icons/chevron-down.svg');
}

.icon-chevron-forward::before {
  -webkit-mask-image: url('icons/chevron-forward.svg');
}

.icon-close::before {
  -webkit-mask-image: url('icons/close.svg');
}

.icon-copy::before {
  -webkit-mask-image: url('icons/copy.svg');
}

.icon-location::before {
  -webkit-mask-image: url('icons/location.svg');
}

.icon-mail-open::before {
  -webkit-mask-image: url('icons/mail-open.svg');
}

.icon-mail::before {
  -webkit-mask-image: url('icons/mail.svg');
}

.icon-remove::before {
  -webkit-mask-image: url('icons/remove.svg');
}

.icon-shield-checkmark::before {
  -webkit-mask-image: url('icons/shield-checkmark.svg');
}

.icon-time::before {
  -webkit-mask-image: url('icons/time.svg');
}

.icon-videocam::before {
  -webkit-mask-image: url('icons/videocam.svg');
}
