let frame: HTMLIFrameElement | undefined;

/**
 * Hands a `tel:` or `sms:` URL to the operating system through a hidden frame. Navigating the page
 * itself would fire `beforeunload`, and browsers may then abort its running requests.
 */
export function openProtocolLink(url: string): void {
  frame?.remove();
  frame = document.createElement('iframe');
  frame.style.display = 'none';
  frame.src = url;
  document.body.append(frame);
}
