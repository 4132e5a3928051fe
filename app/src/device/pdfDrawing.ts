/**
 * Runs in the report's page. It is the same for every report, so that the content policy can allow it by its hash.
 * A drawn page takes 8 MB, so only those near the view are kept: a long report would otherwise end the web view.
 */
export const PDF_DRAWING = `
const input = JSON.parse(document.getElementById('input').textContent);
const [status, zoom] = ['p', 'button'].map((name) => document.querySelector(name));
status.textContent = input.words.loading;
try {
  const data = Uint8Array.from(atob(input.base64), (letter) => letter.charCodeAt(0));
  const pdf = await pdfjsLib.getDocument({ data, isEvalSupported: false }).promise;
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: 1200 / page.getViewport({ scale: 1 }).width });
    const sheet = document.createElement('section');
    sheet.style.aspectRatio = viewport.width / viewport.height;
    const draw = async (changes) => {
      if (!changes.pop().isIntersecting) {
        if (sheet.firstChild) sheet.firstChild.width = 0;
        return sheet.replaceChildren();
      }
      const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
      sheet.replaceChildren(canvas);
      await page.render({ canvas, viewport }).promise;
      canvas.textContent = (await page.getTextContent()).items.map((item) => item.str).join(' ');
    };
    new IntersectionObserver(draw, { root: document, rootMargin: '100%' }).observe(sheet);
    status.before(sheet);
  }
  status.remove();
  Object.assign(zoom, { hidden: false, textContent: input.words.larger });
  zoom.onclick = () => {
    const place = scrollY / document.body.offsetHeight;
    zoom.textContent = document.body.classList.toggle('large') ? input.words.smaller : input.words.larger;
    scrollTo(0, place * document.body.offsetHeight);
  };
} catch {
  status.textContent = input.failureText;
}`;
