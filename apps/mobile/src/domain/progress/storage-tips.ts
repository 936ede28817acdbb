import { findHeadNounEntry, type FoodCategory } from '@crisper/shared';

/** Each key lists food catalog names. The tips are about quality; none is a safety verdict. */
export const TIPS_BY_FOOD_NAMES: Record<string, string> = {
  'apples, green apples':
    'They last weeks longer in the fridge drawer. Keep them in their own bag, as they ripen what is near them.',
  'apricots, kiwis, mangoes, nectarines, papaya, peaches, pears, plums':
    'Ripen a few at a time on the counter, and move them to the fridge as soon as they give a little.',
  avocados: 'Ripen them on the counter, then move them to the fridge for a few extra days.',
  bananas: 'Keep them away from other fruit. Peel and freeze spotty ones for smoothies or baking.',
  'berries, blackberries, blueberries, raspberries, strawberries':
    'Keep them dry on kitchen paper and wash them just before eating. Spare ones freeze well on a tray.',
  'cherries, grapes': 'Leave them unwashed on their stems, in a bag with holes in the fridge.',
  'clementines, grapefruit, mandarins, oranges':
    'They stay juicy much longer in the fridge drawer than in the fruit bowl.',
  'lemons, limes': 'Keep them in a bag in the fridge, and freeze spare juice in an ice cube tray.',
  'cantaloupe, honeydew melon, melon, pineapple, watermelon':
    'Once cut, chill it in a lidded box and freeze any spare cubes for smoothies.',
  'tomatoes, cherry tomatoes':
    'Ripen them on the counter, then chill them. Soft ones roast into a quick sauce.',
  'chard, kale, pak choi, spinach, spring greens':
    'Store it with a sheet of kitchen paper to soak up moisture, and freeze the rest for soups and curries.',
  'iceberg lettuce, lettuce, rocket, romaine lettuce, salad leaves, watercress':
    'Keep the leaves in a box lined with kitchen paper. Ten minutes in iced water perks up limp ones.',
  basil: 'It blackens in the cold. Stand the stems in a glass of water on the counter.',
  'coriander, dill, herbs, mint, parsley':
    'Stand the stems in a glass of water in the fridge, loosely covered, or chop and freeze them.',
  'chives, oregano, rosemary, sage, thyme':
    'Wrap the sprigs in damp kitchen paper inside a box, or freeze them whole.',
  'asparagus, spring onions': 'Stand them in a glass with a little water in the fridge.',
  'beetroot, carrots, parsnips, radishes, turnips':
    'Cut off any leafy tops, which draw out moisture, and keep the roots in a closed bag in the fridge.',
  celery: 'Wrap it in foil to keep it crisp, or chop and freeze it for soups and stews.',
  'broccoli, brussels sprouts, cauliflower, green beans, mangetout, sugar snap peas':
    'Keep it dry in a loose bag in the fridge. Blanched for three minutes, any spare freezes well.',
  'cabbage, red cabbage': 'Cut only what you need, and wrap the cut side tightly.',
  'aubergines, courgettes, cucumber':
    'Deep cold turns them soft, so keep them dry near the front of the fridge, away from apples and tomatoes.',
  'chillies, green peppers, jalapeños, peppers, red peppers, yellow peppers':
    'Keep them whole and dry in the drawer. Sliced, they freeze raw and go straight into the pan.',
  mushrooms: 'Move them from plastic to a paper bag in the fridge, so they stay dry.',
  'garlic, onions, red onions, shallots':
    'Keep whole ones somewhere cool, dark and airy. Chop and freeze a spare half.',
  'potatoes, sweet potatoes': 'Keep them somewhere cool and dark, away from onions.',
  ginger: 'Freeze it whole and grate it straight from frozen.',
  'buttermilk, lactose-free milk, milk':
    'Keep it on a shelf at the back, where it is colder than the door. Spare milk freezes well.',
  'almond milk, oat milk, rice milk, soya milk':
    'Write the opening day on the carton, and use the last of it in porridge or pancakes.',
  'greek yoghurt, yoghurt':
    'Use a clean spoon and close the lid. The last of the pot makes a good marinade or dressing.',
  'cream, crème fraîche, double cream, single cream, soured cream, whipping cream':
    'Freeze what is left in an ice cube tray, then drop a cube into a soup or sauce.',
  'cheddar, cheese, emmental, gouda, grated cheese, gruyère, parmesan':
    'Keep it well wrapped in a lidded box. Grated, it freezes well and melts from frozen.',
  'feta, halloumi, mozzarella, paneer':
    'Once it is open, keep it in a lidded box, and freeze the rest for cooked dishes.',
  butter: "Keep a week's worth in the fridge and the rest of the block in the freezer.",
  eggs: 'Keep them in their box on a shelf, not in the door. Beaten eggs can be frozen.',
  'bacon, chicken slices, deli meat, ham, salami, sausages, turkey slices':
    'When you open the pack, freeze half in portions with baking paper between them.',
  'beef mince, lamb mince, mince, pork mince, turkey mince':
    'Press it flat in a bag and freeze it on shopping day. Flat packs thaw overnight in the fridge.',
  'cod, fish, haddock, mackerel, prawns, salmon, sea bass, trout, white fish':
    'Plan it for the day you shop, or buy it frozen and thaw just what you need in the fridge.',
  'bagels, baguette, bread, bread rolls, naan, pitta, tortillas':
    'The fridge makes it go stale sooner. Freeze half, and toast or warm it from frozen.',
  'curry paste, pasta sauce, pesto, tomato purée':
    'Freeze the rest of the jar in an ice cube tray, ready for the next meal.',
  'guacamole, hummus, salsa':
    'Spoon out a serving, so the tub stays cold, or try the smaller size.',
  tofu: 'Cover it with fresh water each day in the fridge, or freeze it for a chewier bite.',
};

const TIPS_BY_CATEGORY: Record<FoodCategory, string> = {
  produce: "Store it unwashed and dry, and try buying it loose, a few days' worth at a time.",
  dairy: 'Keep it at the back of the fridge, where it is coldest, or try a smaller pack.',
  meat: 'On shopping day, freeze whatever you will not cook within two days.',
  leftovers: 'Keep them in a clear box at eye level, and freeze a portion on the day you cook.',
  other: 'Write the opening day on the pack, and keep it at the front where you can see it.',
};

export function getStorageTip(name: string, category: FoodCategory): string {
  // Leftover chicken needs the tip for leftovers, not the one for raw meat.
  const entry = category === 'leftovers' ? undefined : findHeadNounEntry(name);
  const match = Object.entries(TIPS_BY_FOOD_NAMES).find(
    ([foodNames]) => entry && foodNames.split(', ').includes(entry.name),
  );
  return match?.[1] ?? TIPS_BY_CATEGORY[category];
}
