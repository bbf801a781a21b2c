import { bareText } from '@b2b/domain';

interface Brand {
  name: string;
  nameJson: string;
  bareName: string;
  productCount: number;
}

/** The brands in use, each under a code. Code 0 is no brand. */
export class BrandTable {
  readonly byCode: Brand[] = [{ name: '', nameJson: '""', bareName: '', productCount: Infinity }];
  private readonly codes = new Map<string, number>([['', 0]]);
  private readonly freeCodes: number[] = [];

  find(name: string): number | undefined {
    return this.codes.get(name);
  }

  /** Counts one more product of the brand, and returns its code. */
  take(name: string): number {
    let code = this.codes.get(name);
    if (code === undefined) {
      code = this.freeCodes.pop() ?? this.byCode.length;
      this.byCode[code] = {
        name,
        nameJson: JSON.stringify(name),
        bareName: bareText(name),
        productCount: 0,
      };
      this.codes.set(name, code);
    }
    this.byCode[code].productCount++;
    return code;
  }

  release(code: number): void {
    if (--this.byCode[code].productCount > 0) return;
    this.codes.delete(this.byCode[code].name);
    this.freeCodes.push(code);
  }
}
