import {
  type CSSProperties,
  type KeyboardEvent,
  type ReactElement,
  useLayoutEffect,
  useRef,
} from 'react';

export const ROW_HEIGHT = 38;

const VISIBLE_ROW_COUNT = 5;
const KEY_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

interface WheelColumnProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** One wheel of the time picker: scroll it, click a row, or use the arrow keys. */
export function WheelColumn({
  label,
  options,
  selectedIndex,
  onSelect,
}: WheelColumnProps): ReactElement {
  const listRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    listRef.current?.scrollTo({ top: selectedIndex * ROW_HEIGHT });
  }, [selectedIndex]);

  function selectIndex(index: number): void {
    if (index !== selectedIndex && index >= 0 && index < options.length) onSelect(index);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (step === undefined) return;
    event.preventDefault();
    selectIndex(selectedIndex + step);
  }

  return (
    <div
      ref={listRef}
      role="listbox"
      aria-label={label}
      tabIndex={0}
      onKeyDown={handleKeyDown}
      onScrollEnd={(event) => selectIndex(Math.round(event.currentTarget.scrollTop / ROW_HEIGHT))}
      style={listStyle}
    >
      {options.map((option, index) => (
        <div
          key={option}
          role="option"
          aria-selected={index === selectedIndex}
          onClick={() => selectIndex(index)}
          style={optionStyle}
        >
          {option}
        </div>
      ))}
    </div>
  );
}

const listStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: 54,
  height: VISIBLE_ROW_COUNT * ROW_HEIGHT,
  paddingBlock: ((VISIBLE_ROW_COUNT - 1) / 2) * ROW_HEIGHT,
  overflowY: 'auto',
  scrollSnapType: 'y mandatory',
  maskImage: 'linear-gradient(#0001, #0008 38%, #000 42% 58%, #0008 62%, #0001)',
};

const optionStyle: CSSProperties = {
  lineHeight: `${ROW_HEIGHT}px`,
  textAlign: 'center',
  scrollSnapAlign: 'center',
  cursor: 'pointer',
};
