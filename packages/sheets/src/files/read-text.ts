import Papa from 'papaparse';
import { rowText } from './grid';

export function splitText(text: string): string[][] {
  return Papa.parse<string[]>(text).data.map(rowText);
}
