export const BREAKPOINTS = { compact: 0, sidebar: 800, splitView: 1100 } as const;

export const SIZES = {
  gutter: 20,
  conversationGutter: 12,
  touchTarget: 44,
  header: 64,
  chatRow: 70,
  avatar: 50,
  largeAvatar: 80,
  sidebar: 250,
  chatListPane: 360,
  contentMaxWidth: 640,
  popupRadius: 12,
  bubbleRadius: 20,
  bubbleTailRadius: 4,
  bubbleMaxWidth: 560,
  composerMinHeight: 48,
  composerMaxHeight: 120,
} as const;

/** A plain object, for library components, which drop Unistyles styles in a browser. */
export const FILL_STYLE = { flex: 1 } as const;

export const LEAF_CORNERS = {
  borderTopLeftRadius: 20,
  borderTopRightRadius: 30,
  borderBottomRightRadius: 10,
  borderBottomLeftRadius: 20,
} as const;
