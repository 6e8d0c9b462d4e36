import type { Clipboard } from '../../src/services/Clipboard';

export class FakeClipboard implements Clipboard {
  text = '';

  async readText() {
    return this.text;
  }

  writeText(text: string) {
    this.text = text;
  }
}
