id: 505
scientific_name: Oxytropis jacquinii
author: Bunge
german_checklist_name: Oxytropis montana
synonyms: [Oxytropis montana]
common_names:
  de: Berg-Spitzkiel
  de_ch: Berg-Spitzkiel
  en: Mountain Oxytropis
levels: [L3]
height_cm: [5, 20]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten einfarbig purpurviolett, Schiffchen mit Spitzchen
    en: Flowers uniformly purple-violet, keel with a small point
  - organ: leaf
    de: Bis zwanzig Paare spitzer Fiedern, Stiel oft rot
    en: Up to twenty pairs of pointed leaflets, stalk often red
morphology:
  de: >-
    Die niedrige, spärlich behaarte Staude hat nur kurze Stängel, sodass die meisten Blätter am
    Grund stehen. An oft rötlicher Spindel sitzen bis zu zwanzig Paare eilanzettlicher Fiedern.
    Fünf bis fünfzehn purpurviolette Blüten mit bespitztem Schiffchen bilden eine kurze Traube.
    Die abstehende Hülse ist im Kelch deutlich gestielt.
  en: >-
    This low, sparsely hairy perennial has only short stems, so most leaves arise near the base.
    Up to twenty pairs of ovate-lanceolate leaflets sit on an often reddish axis. Five to fifteen
    purple-violet flowers with a pointed keel form a short raceme. The spreading pod is distinctly
    stalked within the calyx.
facts:
  de: >-
    Die Art steiniger Kalkrasen ist vor allem in den Nordalpen verbreitet. Ihr Name ehrt den Wiener
    Botaniker Nikolaus von Jacquin. Beim Welken und im Herbar schlagen die Blüten nach Blau um.
  en: >-
    This plant of stony limestone turf is found mainly in the northern Alps. Its name honours
    the Viennese botanist Nikolaus von Jacquin. The flowers turn blue as they fade and in the
    herbarium.
traits:
  plant_group: [herb]
  growth_form: [ascending, rosette]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme, head]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  leaflet_count: [over_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [few_leaves]
  fruit_type: [pod]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [alpine_grassland, scree]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
