export interface NamedColor {
  name: string;
  color: string;
}

export const DEFAULT_PAINT_COLOR = '#5B7CFA';

/** The most used colors come first, since a phone shows about seven before the row scrolls. */
export const PAINT_COLORS: NamedColor[] = [
  { name: 'Black', color: '#23213A' },
  { name: 'Red', color: '#F0443E' },
  { name: 'Orange', color: '#FF9F43' },
  { name: 'Yellow', color: '#FFD43B' },
  { name: 'Green', color: '#51CF86' },
  { name: 'Blue', color: DEFAULT_PAINT_COLOR },
  { name: 'Purple', color: '#A66BF0' },
  { name: 'Pink', color: '#FF5C8A' },
  { name: 'Sky blue', color: '#3EC1F3' },
  { name: 'Brown', color: '#8D5A3B' },
  { name: 'White', color: '#FFFFFF' },
  { name: 'Gray', color: '#9AA0AC' },
  { name: 'Lime', color: '#B4E33D' },
  { name: 'Forest green', color: '#1E7F4F' },
  { name: 'Teal', color: '#17BEBB' },
  { name: 'Navy', color: '#27408B' },
  { name: 'Lavender', color: '#D3BFFA' },
  { name: 'Baby pink', color: '#FFB8D0' },
  { name: 'Cream', color: '#FFE3C9' },
  { name: 'Peach', color: '#F7C19B' },
  { name: 'Tan', color: '#DDA271' },
  { name: 'Caramel', color: '#B97A4B' },
  { name: 'Chocolate', color: '#5C3823' },
  { name: 'Berry', color: '#A61E4D' },
];

export const PAPER_COLORS: NamedColor[] = [
  { name: 'White', color: '#FFFFFF' },
  { name: 'Cream', color: '#FFF4DC' },
  { name: 'Yellow', color: '#FFEC99' },
  { name: 'Peach', color: '#FFD9BD' },
  { name: 'Pink', color: '#FFDDE8' },
  { name: 'Lavender', color: '#E6DCFB' },
  { name: 'Sky blue', color: '#DFF3FF' },
  { name: 'Mint', color: '#D5F5E0' },
  { name: 'Ocean blue', color: '#2A8FD8' },
  { name: 'Grape', color: '#4B2E83' },
  { name: 'Night blue', color: '#1B2150' },
  { name: 'Black', color: '#17161F' },
];
