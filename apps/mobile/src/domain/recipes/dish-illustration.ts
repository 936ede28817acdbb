import { foldText, type FoodIllustration } from '@crisper/shared';

/** The first match wins, so a kind of dish comes before the foods that it may contain. */
const DISH_PATTERNS: [FoodIllustration, RegExp][] = [
  ['watermelon', /\bfruit salad\b/],
  ['green-salad', /\b(salad|slaw|coleslaw|tabbouleh)s?\b/],
  ['pot-of-food', /\b(soup|stew|chowder|minestrone|casserole|tagine|broth|braised|hotpot)s?\b/],
  ['curry-rice', /\b(curry|dal|dhal|korma|masala|biryani)\b/],
  ['steaming-bowl', /\b(noodles?|ramen|pho|udon|laksa|pad thai)\b/],
  ['spaghetti', /\b(pasta|spaghetti|penne|linguine|macaroni|lasagn[ae]|carbonara|gnocchi)\b/],
  ['pizza', /\bpizzas?\b/],
  ['taco', /\b(taco|quesadilla|fajita)s?\b/],
  ['burrito', /\b(wrap|burrito|enchilada)s?\b/],
  ['hamburger', /burgers?\b/],
  ['pancakes', /\b(pancake|crepe|waffle|french toast)s?\b/],
  ['sandwich', /\b(toastie|sandwich(es)?|panini)s?\b/],
  ['cooking', /\b(frittata|omelette|omelet|shakshuka|scrambled?|hash)\b/],
  ['pie', /\b(pie|tart|quiche|crumble|cobbler|galette|gratin)s?\b/],
  ['cup-with-straw', /\b(smoothie|milkshake|lassi)s?\b/],
  ['ice-cream', /\b(granita|sorbet|ice cream)\b/],
  ['shortcake', /\b(cake|muffin|meringue|pavlova)s?\b/],
  ['bowl-with-spoon', /\b(porridge|oats|granola|yogh?urt|compote|pudding)\b/],
  ['falafel', /\b(fritter|falafel|meatball|croquette)s?\b/],
  ['bread', /\b(toast|bruschetta|bread)s?\b/],
  ['shallow-pan-of-food', /\b(stir fry|paella|risotto|tray bake|traybake|skillet|sizzled)\b/],
  ['cooked-rice', /\b(rice|pilaf|pilau)\b/],
  ['pot-of-food', /\bchill?i$/],
  ['poultry-leg', /\b(chicken|turkey|duck)\b/],
  ['fish', /\b(fish|salmon|cod|haddock|trout|mackerel|tuna|sea bass)\b/],
  ['shrimp', /\b(prawn|shrimp|mussel|scallop)s?\b/],
  ['cut-of-meat', /\b(beef|pork|lamb)\b/],
  ['potato', /\b(potato|potatoes|mash)\b/],
];

/** Picks a picture by the dish that `title` names; what follows "with" is a side or a topping. */
export function getDishIllustration(title: string): FoodIllustration {
  const dishName = foldText(title).replace(/ with .*/, '');
  return DISH_PATTERNS.find(([, pattern]) => pattern.test(dishName))?.[0] ?? 'shallow-pan-of-food';
}
