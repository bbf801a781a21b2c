/** Every part is encoded, so that no name or address can add a recipient or a header. */
export function mailto(email: string, subject: string, paragraphs: string[]): string {
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  const subjectLine = encodeURIComponent(subject.replace(/\s+/g, ' '));
  const body = encodeURIComponent(paragraphs.join('\r\n\r\n'));
  return `mailto:${recipient}?subject=${subjectLine}&body=${body}`;
}
