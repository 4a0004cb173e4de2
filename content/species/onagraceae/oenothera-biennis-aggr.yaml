id: 492
scientific_name: Oenothera biennis aggr.
author: null
synonyms: []
common_names:
  de: Zweijährige Nachtkerze
  de_ch: Zweijährige Nachtkerze
  en: Common Evening-primrose
levels: [L2, L3, SILVER]
height_cm: [50, 180]
flowering_months: [6, 9]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Große, hellgelbe, vierzählige Blüten öffnen sich abends
    en: Large, light yellow, four-petalled flowers opening at dusk
  - organ: flower
    de: Lange Blütenröhre, Kelch zurückgeschlagen, Narbe kreuzförmig
    en: Long flower tube, sepals reflexed, stigma cross-shaped
morphology:
  de: >-
    Im ersten Jahr entsteht über einer rübenartigen Wurzel eine flache Rosette, im zweiten der
    steife, dicht beblätterte Stängel. Die lanzettlichen Blätter sind entfernt gezähnelt, ihr
    Mittelnerv ist oft rötlich. In der langen Ähre sitzen duftende Blüten auf einer stielartigen
    Röhre. Die länglichen, stumpf vierkantigen Kapseln stehen aufrecht.
  en: >-
    In the first year a flat rosette forms above a fleshy taproot, in the second the stiff, densely
    leafy stem. The lanceolate leaves are distantly toothed, their midrib often reddish. In the
    long spike, scented flowers sit on a stalk-like tube. The oblong, bluntly four-angled capsules
    stand upright.
facts:
  de: >-
    In der Dämmerung entfalten sich die Blüten binnen Minuten für Nachtfalter und welken am nächsten
    Tag. Die Vorfahren der vielen Kleinarten kamen im 17. Jahrhundert aus Nordamerika und wanderten
    später die Bahndämme entlang.
  en: >-
    At dusk the flowers unfurl for moths within minutes, and they wither the next day. The ancestors
    of the many microspecies came from North America in the seventeenth century and later travelled
    along railway embankments.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [over_40_mm, 20_to_40_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20, 6_to_20]
  flower_orientation: [sideways, upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [reflexed]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [toothed, entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round, ridged]
  stem_hairs: [spreading, glandular]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [ruderal]
  altitude: [colline]
  soil_moisture: [dry]
  soil_reaction: [neutral]
  light: [sun]
