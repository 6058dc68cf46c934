// The controls beside the app, which stand in for the world around a device.
import { pause } from '../../src/utils/time';
import samples from '../fixtures/codes.json';

const element = id => document.getElementById(id);
const device = element('device');
const controls = () => device.contentWindow.controls;
const on = (id, event, handle) =>
  element(id).addEventListener(event, ({ target }) => handle(target));

// A text field can't hold the GS1 separator, so a bar stands for it.
const code = () => element('code').value.replaceAll('|', '\x1d');

// The app takes the focus whenever it is free, for a scanner's sake. Not while the panel is in use.
for (const field of document.querySelectorAll('select, #code')) {
  field.addEventListener('focus', () =>
    device.contentDocument.body.setAttribute('inert', ''),
  );
  field.addEventListener('blur', () =>
    device.contentDocument.body.removeAttribute('inert'),
  );
}

const typeLikeAScanner = async () => {
  const page = device.contentDocument;
  const isInField = page.activeElement.matches('input, textarea');
  const field = isInField
    ? page.activeElement
    : [...page.querySelectorAll('[data-testid=scan-catcher]')].at(-1);
  field?.focus();
  // The app doesn't trust keys that come right after the focus does.
  await pause(300);
  [...code()].forEach(key => page.execCommand('insertText', false, key));
  field?.dispatchEvent(
    new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
  );
};

const showLabel = async zpl => {
  const { api } = await (await import('zpl-renderer-js')).ready;
  const DOTS_PER_MM = 8;
  const [width, height] = /\^PW(\d+)\^LL(\d+)/
    .exec(zpl)
    .slice(1)
    .map(dots => dots / DOTS_PER_MM);
  const src = `data:image/png;base64,${await api.zplToBase64Async(zpl, width, height, DOTS_PER_MM)}`;
  element('labels').prepend(
    Object.assign(new Image(), { src, alt: 'A printed label' }),
  );
};

element('panel').open = window.innerWidth > 1000;
element('samples').append(
  ...Object.entries(samples).map(([label, value]) => new Option(label, value)),
);
element('code').value = element('samples').value;
element('offline').checked = document.cookie.includes('offline=true');

on('size', 'change', ({ value }) => {
  [device.style.width, device.style.height] = value.split(' ');
});
on('samples', 'change', ({ value }) => {
  element('code').value = value;
});
on('notify', 'click', () => controls().push.emitTestMessage());
on('keyboard', 'click', typeLikeAScanner);
on('camera', 'click', () => controls().camera.showFrame([code()]));
on('offline', 'change', ({ checked }) => controls().setOffline(checked));
on('denied', 'change', ({ checked }) =>
  controls().camera.setPermission(checked ? 'denied' : 'granted'),
);

on('printer-off', 'change', ({ checked }) => {
  controls().zebra.isOn = !checked;
});
on('no-paper', 'change', ({ checked }) =>
  controls().zebra.loadPaper(checked ? 0 : Infinity),
);
window.addEventListener('printed', ({ detail }) => showLabel(detail));
