id: 489
scientific_name: Nuphar lutea
author: (L.) Sm.
synonyms: []
common_names:
  de: Gelbe Teichrose
  de_ch: Grosse Teichrose
  en: Yellow Water-lily
levels: [L1, L2, L3, SILVER]
height_cm: [50, 250]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Alle Teile, besonders das Rhizom, enthalten giftige Alkaloide.
  en: All parts, especially the rhizome, contain poisonous alkaloids.
key_features:
  - organ: flower
    de: Gelbe, halbkugelige Blüte, über das Wasser gehoben
    en: Yellow, cup-shaped flower raised above the water
  - organ: leaf
    de: Ovale Schwimmblätter, Seitennerven am Rand nicht vernetzt
    en: Oval floating leaves, side veins not joining at the margin
morphology:
  de: >-
    Dem armdicken Rhizom entspringen zarte, wellige Unterwasserblätter und ledrige, ei-herzförmige
    Schwimmblätter an stumpf dreikantigen Stielen. Ihre Seitennerven gabeln sich, ohne sich zu
    verbinden. Die 4–6 cm breiten Blüten haben fünf gelbe Kelchblätter, die viele kleine Kronblätter,
    zahlreiche Staubblätter und eine strahlige Narbenscheibe umschließen. Die Frucht ist flaschenförmig.
  en: >-
    The arm-thick rhizome produces thin, wavy submerged leaves and leathery, ovate floating leaves
    on bluntly three-angled stalks. Their side veins fork without joining up. The flowers, 4–6
    cm wide, have five yellow sepals enclosing many small petals, numerous stamens and a rayed
    stigma disc. The fruit is flask-shaped.
facts:
  de: >-
    Durch Luftkanäle strömt Sauerstoff von den jungen Blättern bis ins Rhizom im Schlamm. Die
    auch Mummel genannte, geschützte Art erträgt mehr Strömung und Tiefe als die Seerose. Ihre
    Blüten riechen leicht nach Alkohol.
  en: >-
    Air channels carry oxygen from the young leaves down to the rhizome in the mud. It tolerates
    more current and depth than the White Water-lily. The alcoholic scent and flask-shaped fruit
    earned it the name brandy-bottle.
traits:
  plant_group: [herb]
  growth_form: [floating]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [heart, ovate]
  leaf_division: [simple]
  foliage_type: [rounded, rhubarb_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [berry]
  fruit_shape: [egg]
  fruit_appendage: [none]
  fruit_color: [green]
  habitat: [water]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun]
