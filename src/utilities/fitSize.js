/** The largest size with the proportions of `content` that fits inside `bounds`. */
export function fitSize(content, bounds) {
    const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
    return { width: content.width * scale, height: content.height * scale };
}
