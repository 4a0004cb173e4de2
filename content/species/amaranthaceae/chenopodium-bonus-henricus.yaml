id: 187
scientific_name: Chenopodium bonus-henricus
author: L.
synonyms: [Blitum bonus-henricus]
common_names:
  de: Guter Heinrich
  de_ch: Guter Heinrich
  en: Good-King-Henry
levels: [L3]
height_cm: [20, 70]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Durch Oxalsäure und Saponine schwach giftig; die Blätter ähneln denen des giftigen Aronstabs.
  en: >-
    Mildly poisonous through oxalic acid and saponins; the leaves resemble those of the poisonous
    Lords-and-Ladies.
key_features:
  - organ: leaf
    de: Blätter groß, dreieckig spießförmig, am Rand gewellt
    en: Leaves large, triangular spear-shaped, wavy-edged
  - organ: flower
    de: Grüne Blütenknäuel in endständiger, blattloser Scheinähre
    en: Green flower clusters in a terminal, leafless spike
morphology:
  de: >-
    Ausdauernde Pflanze mit dicker Wurzel und mehreren kaum verzweigten, gerieften Stängeln. Die
    lang gestielten, bis zehn Zentimeter großen Blätter sind dreieckig spießförmig, ganzrandig
    und etwas wellig; jung fühlen sie sich unterseits mehlig und leicht klebrig an. Die grünen,
    später bräunlichen Blütenknäuel bilden eine schmal kegelförmige, oft nickende Spitze.
  en: >-
    A perennial with a thick root and several scarcely branched, grooved stems. The long-stalked
    leaves, up to ten centimetres, are triangular and spear-shaped, entire and somewhat wavy;
    when young they feel mealy and slightly sticky beneath. Green, later brownish flower clusters
    form a narrowly conical, often nodding spire.
facts:
  de: >-
    «Heinrich» hießen im Volksglauben Kobolde, die nahe beim Haus wohnen. Aus den Dörfern ist
    der Stickstoffzeiger mit den Misthaufen weitgehend verschwunden, um Alphütten bleibt er häufig.
  en: >-
    In German folklore 'Heinrich' was a name for goblins that live close to the house. This nitrogen
    indicator has largely vanished from villages along with their dung heaps, but remains common
    around alpine huts.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike, panicle]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [five]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [triangular, arrow]
  leaf_division: [simple]
  foliage_type: [arrow_like]
  leaf_margin: [entire, wavy]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [ruderal, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
