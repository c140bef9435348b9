import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const END_TOLERANCE = 3;
// Within this distance of the end, a new item resumes automatic scrolling.
const NEAR_END_DISTANCE = 64;
const MAX_ANIMATED_DISTANCE = 300;
// Shows the end of the row that precedes the target of scrollToIndex.
const TARGET_MARGIN = 72;

/**
 * Keeps the FlashList `listRef` at its end until the member scrolls up.
 * FlashList's autoscrollToBottomThreshold stops following when an item arrives
 * or a row resizes during its own scroll, which is common in a busy room.
 */
export function useAutoScroll(listRef, { lastItemKey, pendingCount }) {
  const isMotionReduced = useReducedMotion();
  const [isAtLatest, setIsAtLatest] = useState(true);
  const isFollowingRef = useRef(true);
  const isSeekingRef = useRef(false);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0, distance: 0 });
  const pendingCountRef = useRef(pendingCount);

  function followEnd(animated) {
    if (isFollowingRef.current && !isSeekingRef.current) {
      listRef.current?.getNativeScrollRef().scrollToEnd({ animated });
    }
  }

  function handleScroll({ nativeEvent }) {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const distance =
      contentHeight - nativeEvent.layoutMeasurement.height - offset;
    // FlashList's own offset corrections come with a change of content height.
    const hasScrolledUp =
      offset < lastScrollRef.current.offset &&
      contentHeight === lastScrollRef.current.contentHeight;
    lastScrollRef.current = { offset, contentHeight, distance };
    if (distance <= END_TOLERANCE) isFollowingRef.current = true;
    else if (hasScrolledUp) isFollowingRef.current = false;
    setIsAtLatest(isFollowingRef.current || distance <= NEAR_END_DISTANCE);
  }

  function handleContentSizeChange(_width, contentHeight) {
    const growth = contentHeight - lastScrollRef.current.contentHeight;
    const distance = lastScrollRef.current.distance + Math.abs(growth);
    followEnd(!isMotionReduced && distance < MAX_ANIMATED_DISTANCE);
  }

  const scrollToLatest = useCallback(() => {
    isFollowingRef.current = true;
    listRef.current.getNativeScrollRef().scrollToEnd({ animated: false });
  }, [listRef]);

  const scrollToIndex = useCallback(
    async (index) => {
      const list = listRef.current;
      isSeekingRef.current = true;
      await list.scrollToIndex({
        index,
        viewOffset: -TARGET_MARGIN,
        animated: !isMotionReduced,
      });
      isSeekingRef.current = false;
      // FlashList drops the scroll events that closely follow a prepended page.
      const distance =
        list.getChildContainerDimensions().height -
        list.getWindowSize().height -
        list.getAbsoluteLastScrollOffset();
      lastScrollRef.current.distance = distance;
      isFollowingRef.current = false;
      setIsAtLatest(distance <= NEAR_END_DISTANCE);
    },
    [isMotionReduced, listRef]
  );

  useLayoutEffect(() => {
    if (lastScrollRef.current.distance <= NEAR_END_DISTANCE) {
      isFollowingRef.current = true;
    }
  }, [lastItemKey]);

  useLayoutEffect(() => {
    const hasSent = pendingCount > pendingCountRef.current;
    pendingCountRef.current = pendingCount;
    if (hasSent && !isFollowingRef.current) scrollToLatest();
  }, [pendingCount, scrollToLatest]);

  return {
    isAtLatest,
    scrollToLatest,
    scrollToIndex,
    scrollProps: {
      onScroll: handleScroll,
      onContentSizeChange: handleContentSizeChange,
      onLayout: () => followEnd(false),
    },
  };
}
