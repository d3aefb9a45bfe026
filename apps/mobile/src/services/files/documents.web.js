/** A browser makes the PDF through its print dialog. */
export async function sharePdf({ html, name }) {
  document.querySelector('iframe[name=document]')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    name: 'document',
    title: name,
    srcdoc: html,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.onload = () => frame.contentWindow.print();
  document.body.append(frame);
}
