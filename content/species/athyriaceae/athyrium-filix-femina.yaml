id: 85
scientific_name: Athyrium filix-femina
author: (L.) Roth
synonyms: []
common_names:
  de: Gewöhnlicher Frauenfarn
  de_ch: Wald-Frauenfarn
  en: Lady-fern
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 120]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
warning:
  de: Leicht mit dem stark giftigen Wurmfarn zu verwechseln, vor allem beim Austrieb.
  en: Easily confused with the highly poisonous Male-fern, especially as the fronds unfurl.
key_features:
  - organ: fruit
    de: Sori länglich bis kommaförmig gebogen
    en: Sori oblong to comma-shaped
  - organ: leaf
    de: Wedel hellgrün, zart, Fiederchen nochmals tief eingeschnitten
    en: Fronds light green, delicate, pinnules deeply cut again
morphology:
  de: >-
    Die weichen, hellgrünen Wedel bilden Trichter und sind zwei- bis dreifach gefiedert, mit fein
    eingeschnittenen, spitzen Fiederchen. Die lanzettliche Spreite verschmälert sich auch nach
    unten. Der nur locker beschuppte, bisweilen rötliche Stiel enthält zwei bandförmige Leitbündel.
    Die Sori sind länglich oder hakig gekrümmt und haben einen bleibenden Schleier.
  en: >-
    Soft, light green fronds form shuttlecocks and are twice to thrice pinnate, with finely cut,
    pointed pinnules. The lanceolate blade also narrows towards the base. The loosely scaly, sometimes
    reddish stalk contains two strap-shaped vascular bundles. The sori are oblong or curved like
    a hook and have a persistent indusium.
facts:
  de: >-
    Seinen Namen verdankt er dem filigranen Laub. Als Eselsbrücke dienen die Sori: Sie sind geschwungen
    wie Augenbrauen. Er zeigt feuchte, kalkarme Waldböden an und bricht beim ersten Frost zusammen.
  en: >-
    It owes its name to its lacy foliage. The sori serve as a reminder, being arched like eyebrows.
    It indicates moist, lime-poor forest soil and collapses at the first frost.
traits:
  plant_group: [fern]
  growth_form: [tuft]
  leaf_arrangement: [basal]
  leaf_persistence: [deciduous]
  frond_division: [twice_pinnate, thrice_pinnate]
  frond_outline: [lanceolate]
  stalk_scales: [sparse]
  sori: [hooked]
  habitat: [forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic, neutral]
  light: [shade, half_shade]
