/** FNV-1a. */
function hashOf(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash ^ (hash >>> 15);
}

/**
 * Finds a word's number by its text. A `Map` fetches every text that shares a bucket, which slows
 * the start-up; here each entry is a hash beside its number, and 0 marks a free one.
 */
export class WordNumbers {
  size = 0;
  private entries = new Int32Array(64);

  constructor(private readonly texts: readonly string[]) {}

  /** 0 for an unknown text. */
  find(text: string): number {
    return this.entries[this.entryFor(text, hashOf(text)) + 1];
  }

  add(word: number): void {
    if (++this.size * 3 > this.entries.length) this.grow();
    this.place(hashOf(this.texts[word]), word);
  }

  remove(word: number): void {
    const { entries } = this;
    const text = this.texts[word];
    let at = this.entryFor(text, hashOf(text));
    entries[at + 1] = 0;
    this.size--;
    // The entries after it may have been placed past it, and must still be found.
    for (at = this.after(at); entries[at + 1] !== 0; at = this.after(at)) {
      const displaced = entries[at + 1];
      entries[at + 1] = 0;
      this.place(entries[at], displaced);
    }
  }

  private after(at: number): number {
    return (at + 2) & (this.entries.length - 2);
  }

  private entryFor(text: string, hash: number): number {
    const { entries, texts } = this;
    let at = this.after(hash);
    while (entries[at + 1] !== 0 && (entries[at] !== hash || texts[entries[at + 1]] !== text)) {
      at = this.after(at);
    }
    return at;
  }

  private place(hash: number, word: number): void {
    let at = this.after(hash);
    while (this.entries[at + 1] !== 0) at = this.after(at);
    this.entries[at] = hash;
    this.entries[at + 1] = word;
  }

  private grow(): void {
    const old = this.entries;
    this.entries = new Int32Array(old.length * 2);
    for (let at = 0; at < old.length; at += 2)
      if (old[at + 1] !== 0) this.place(old[at], old[at + 1]);
  }
}
