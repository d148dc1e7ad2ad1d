// Optional behavior for the server's pages. Every page works without this script, so a control
// that needs it is rendered with the `hidden` attribute and revealed here.

const COPIED_LABEL_DURATION_MS = 2000;
const RESUBMIT_DELAY_MS = 8000;

/** @param {HTMLElement} element */
function reportView(element) {
  navigator.sendBeacon(element.dataset.viewUrl);
}

/** @param {HTMLButtonElement} button */
function enhanceReloadButton(button) {
  button.hidden = false;
  button.addEventListener('click', () => location.reload());
}

/** @param {HTMLButtonElement} button */
function enhanceCopyButton(button) {
  const source = button.parentElement.querySelector('[data-copy-source]');
  const label = button.textContent;
  button.hidden = false;
  button.addEventListener('click', () => {
    getSelection().selectAllChildren(source);
    // Messengers' in-app browsers deny the Clipboard API. On failure the text stays selected.
    if (!document.execCommand('copy')) return;
    getSelection().removeAllRanges();
    button.textContent = button.dataset.copiedLabel;
    setTimeout(() => (button.textContent = label), COPIED_LABEL_DURATION_MS);
  });
}

/** @param {HTMLButtonElement} button */
function enhanceStepButton(button) {
  const input = button.parentElement.querySelector('input');
  button.hidden = false;
  button.addEventListener('click', () => input.stepUp(Number(button.dataset.step)));
}

/** @param {HTMLFormElement} form */
function preventDoubleSubmit(form) {
  const clearBusyState = () => form.removeAttribute('aria-busy');
  form.addEventListener('submit', (event) => {
    if (form.hasAttribute('aria-busy')) event.preventDefault();
    form.setAttribute('aria-busy', 'true');
    // The page stays open when the guest cancels a slow navigation.
    setTimeout(clearBusyState, RESUBMIT_DELAY_MS);
  });
}

/** @param {HTMLDialogElement} viewer */
function enhancePhotoViewer(viewer) {
  if (!viewer.showModal) return;
  const slides = viewer.querySelector('.viewer-slides');
  const getIndex = () => Math.round(slides.scrollLeft / slides.clientWidth);
  const updatePosition = () => {
    viewer.querySelector('output').value = `${getIndex() + 1} / ${slides.children.length}`;
  };
  const showPhoto = (index) => slides.scrollTo(index * slides.clientWidth, 0);

  document.querySelectorAll('.gallery a').forEach((link, index) => {
    link.addEventListener('click', (event) => {
      event.preventDefault();
      viewer.showModal();
      // The back button then closes the viewer and does not leave the invitation.
      history.pushState({ isViewerOpen: true }, '');
      showPhoto(index);
      updatePosition();
    });
  });
  viewer.querySelectorAll('[data-offset]').forEach((button) => {
    button.addEventListener('click', () => showPhoto(getIndex() + Number(button.dataset.offset)));
  });
  viewer.querySelector('[data-close]').addEventListener('click', () => viewer.close());
  slides.addEventListener('scroll', updatePosition);
  window.addEventListener('popstate', () => viewer.close());
  viewer.addEventListener('close', () => {
    if (history.state?.isViewerOpen) history.back();
  });
}

document.querySelectorAll('[data-view-url]').forEach(reportView);
document.querySelectorAll('[data-reload]').forEach(enhanceReloadButton);
document.querySelectorAll('[data-copied-label]').forEach(enhanceCopyButton);
document.querySelectorAll('[data-step]').forEach(enhanceStepButton);
document.querySelectorAll('form').forEach(preventDoubleSubmit);
document.querySelectorAll('.viewer').forEach(enhancePhotoViewer);
