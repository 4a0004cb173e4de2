id: 686
scientific_name: Senecio incanus
author: L.
synonyms: [Jacobaea incana]
common_names:
  de: Graues Greiskraut
  de_ch: Graues Greiskraut
  en: Grey Alpine Groundsel
levels: [L3]
height_cm: [5, 15]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: true
warning:
  de: Wie ihre Verwandten bildet die Art giftige Pyrrolizidinalkaloide.
  en: Like its relatives, the species produces poisonous pyrrolizidine alkaloids.
key_features:
  - organ: leaf
    de: Blätter grau- bis weißfilzig, stumpf fiederlappig
    en: Leaves grey- to white-felted, bluntly lobed
  - organ: flower
    de: Kleine dottergelbe Köpfe mit drei bis sechs Zungen
    en: Small yolk-yellow heads with three to six rays
morphology:
  de: >-
    Die niedrige Staude ist silbergrau bis weiß befilzt. Ihre gestielten Grundblätter sind im
    Umriss verkehrt eiförmig und je nach Unterart tief fiederspaltig oder nur gekerbt bis gelappt.
    Der armblättrige Stängel endet in einer dichten Doldentraube aus etwa 1 cm breiten, dottergelben
    Köpfchen, die nur wenige kurze Zungen tragen.
  en: >-
    This low perennial is felted silver-grey to white. Its stalked basal leaves are obovate in
    outline and, according to subspecies, deeply cut or merely crenate to lobed. The few-leaved
    stem ends in a dense corymb of yolk-yellow heads about 1 cm wide, each with only a few short
    rays.
facts:
  de: >-
    Es wächst in Krummseggenrasen und auf Moränen der Silikatalpen. Die weißfilzige Sippe der
    Westalpen wird nach Osten vom grüneren Krainer Greiskraut abgelöst, das oft als eigene Art
    gilt. Incanus heißt altersgrau.
  en: >-
    It grows in Carex curvula turf and on moraines in the siliceous Alps. The white-felted western
    plant gives way eastwards to the greener Carniolan form, often treated as a species. Incanus
    means hoary.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_count: [6_to_20, 2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [up_to_8]
  involucre_rows: [two_rows]
  involucre_tips: [dark]
  involucre_hairs: [woolly]
  receptacle_scales: [absent]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [felted]
  leaf_color: [gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [alpine_grassland, scree]
  altitude: [alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
