/** `boxShadow` values. */
export const shadows = {
  raised: '0 5px 9px rgba(60, 50, 30, 0.2)',
  highlight: 'inset 0 1.5px 0 rgba(255, 255, 255, 0.95)',
  recess: 'inset 0 2px 4px rgba(40, 34, 20, 0.35), 0 1px 0 rgba(255, 255, 255, 0.7)',
  primary: '0 10px 18px rgba(160, 30, 15, 0.32)',
  primaryHighlight:
    'inset 0 2px 0 rgba(255, 255, 255, 0.35), inset 0 -8px 12px rgba(120, 10, 0, 0.3)',
  display: 'inset 0 3px 12px rgba(0, 0, 0, 0.9)',
  displayEdge: '0 1.5px 0 rgba(255, 255, 255, 0.85)',
  lampOff: 'inset 0 1px 2px rgba(0, 0, 0, 0.4)',
  lampGreen: '0 0 7px rgba(61, 174, 98, 0.75)',
  lampRed: '0 0 7px rgba(240, 64, 44, 0.75)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.5)',
} as const;
