import { describe, expect, it } from 'vitest';
import { matchesSearch, searchKey, searchWords } from './search-key';

const finds = (search: string, text: string) => matchesSearch(searchKey(text), searchWords(search));

describe('search', () => {
  it.each([
    ['Ramesh', 'रमेश', 'રમેશ'],
    ['Laxmi', 'लक्ष्मी', 'લક્ષ્મી'],
    ['Lakshmi', 'लक्ष्मी', 'લક્ષ્મી'],
    ['Shree', 'श्री', 'શ્રી'],
    ['Sri', 'श्री', 'શ્રી'],
    ['Balaji', 'बालाजी', 'બાલાજી'],
    ['Agarwal', 'अग्रवाल', 'અગ્રવાલ'],
    ['Krishna', 'कृष्णा', 'કૃષ્ણા'],
    ['Mehta', 'मेहता', 'મહેતા'],
    ['Jain', 'जैन', 'જૈન'],
    ['Singh', 'सिंह', 'સિંહ'],
    ['Sanjay', 'संजय', 'સંજય'],
    ['Choudhary', 'चौधरी', 'ચૌધરી'],
    ['Ambika', 'अंबिका', 'અંબિકા'],
    ['Traders', 'ट्रेडर्स', 'ટ્રેડર્સ'],
    ['Agro', 'एग्रो', 'એગ્રો'],
    ['Mill', 'मिल', 'મિલ'],
    ['Chana', 'चना', 'ચણા'],
    ['Moong', 'मूंग', 'મૂંગ'],
    ['Indore', 'इंदौर', 'ઇન્દોર'],
  ])('finds %s, %s and %s by one another', (...spellings) => {
    for (const search of spellings) {
      expect(spellings.filter((text) => finds(search, text))).toEqual(spellings);
    }
  });

  it.each([
    ['ramesh', 'रमेश'],
    ['chana', 'चना'],
    ['shyam', 'श्याम'],
    ['goyal', 'गोयल'],
    ['lakshmi', 'લક્ષ્મી'],
    ['ganpati', 'गणपति'],
    ['रमेश', 'Ramesh'],
  ])('keeps finding at every letter of %s', (search, text) => {
    const typed = Array.from(search, (_, index) => search.slice(0, index + 1));
    expect(typed.filter((start) => !finds(start, text))).toEqual([]);
  });

  it.each([
    ['GANESH', 'Shree Ganesh Dal Mill'],
    ['mill  shree', 'Shree Ganesh Dal Mill'],
    ['nesh', 'Shree Ganesh Dal Mill'],
    ['२९', 'Cotton 29 mm'],
    ['29', 'કપાસ ૨૯'],
    ['balaji मिल', 'श्री बालाजी दाल मिल'],
    ['2%', 'Moisture 2%'],
    ['', 'anything'],
  ])('finds "%s" in "%s"', (search, text) => {
    expect(finds(search, text)).toBe(true);
  });

  it.each([
    ['ganesh agro', 'Shree Ganesh Dal Mill'],
    ['chana', 'Chennai'],
    ['rm', 'Ramesh'],
    ['ramesh', 'सुरेश'],
    ['ram', 'शर्मा'],
    ['amit', 'मित्तल'],
    ['%', 'रमेश Traders'],
    ['_', 'रमेश Traders'],
  ])('does not find "%s" in "%s"', (search, text) => {
    expect(finds(search, text)).toBe(false);
  });
});
