import QRCode from 'qrcode';

/** Runs in the page: a camera that films a canvas. Everything after `getUserMedia` is the product's own. */
function replaceCamera() {
  if (!navigator.mediaDevices) return;
  const [WIDTH, HEIGHT, FRAME_MS] = [720, 960, 50];
  let picture = null;
  window.testCamera = {
    streams: [],
    async show(dataUrl) {
      const image = dataUrl && Object.assign(new Image(), { src: dataUrl });
      await image?.decode();
      picture = image;
    },
  };

  function drawFrame(pen) {
    pen.fillStyle = '#55585e';
    pen.fillRect(0, 0, WIDTH, HEIGHT);
    if (!picture) return;
    const scale = Math.min(1, WIDTH / picture.width, HEIGHT / picture.height);
    const [width, height] = [picture.width * scale, picture.height * scale];
    pen.drawImage(picture, (WIDTH - width) / 2, (HEIGHT - height) / 2, width, height);
  }

  navigator.mediaDevices.enumerateDevices = async () => [
    { kind: 'videoinput', deviceId: 'test', groupId: 'test', label: 'Back camera' },
  ];
  navigator.mediaDevices.getUserMedia = async () => {
    const { isAllowed, dataUrl } = await window.askForTestCamera();
    if (!isAllowed) throw new DOMException('Permission denied', 'NotAllowedError');
    await window.testCamera.show(dataUrl);
    const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
    const pen = canvas.getContext('2d');
    const stream = canvas.captureStream();
    const timer = setInterval(() => (stream.active ? drawFrame(pen) : clearInterval(timer)), FRAME_MS);
    drawFrame(pen);
    window.testCamera.streams.push(stream);
    return stream;
  };
}

/**
 * Gives a browser context a camera, before its pages load. Permission starts as not asked yet, and
 * the user says yes when asked. What it is shown stays in view, across reloads, until changed.
 */
export async function attachCamera(context) {
  const state = { isAllowed: true, dataUrl: null };
  const inEachPage = (action, argument) =>
    Promise.all(context.pages().map((page) => page.evaluate(action, argument)));

  async function setAllowed(isAllowed) {
    state.isAllowed = isAllowed;
    await context.clearPermissions();
    // Chromium denies every permission that is not in this list.
    await context.grantPermissions(isAllowed ? ['camera'] : []);
  }

  async function show(dataUrl) {
    state.dataUrl = dataUrl;
    await inEachPage((shown) => window.testCamera?.show(shown), dataUrl);
  }

  await context.exposeFunction('askForTestCamera', async () => {
    if (state.isAllowed) await context.grantPermissions(['camera']);
    return state;
  });
  await context.addInitScript(replaceCamera);

  return {
    showQr: async (text) => show(await QRCode.toDataURL(text, { width: 520 })),
    /** A PNG, such as a screenshot of another phone. */
    showPicture: (png) => show(`data:image/png;base64,${png.toString('base64')}`),
    showNothing: () => show(null),
    allow: () => setAllowed(true),
    deny: () => setAllowed(false),
    async isFilming() {
      const answers = await inEachPage(() => window.testCamera?.streams.some((stream) => stream.active));
      return answers.includes(true);
    },
  };
}
