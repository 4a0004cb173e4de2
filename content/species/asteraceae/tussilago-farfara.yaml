id: 766
scientific_name: Tussilago farfara
author: L.
synonyms: []
common_names:
  de: Huflattich
  de_ch: Huflattich
  en: Colt's-foot
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 30]
flowering_months: [2, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Enthält leberschädigende und möglicherweise krebserregende Pyrrolizidinalkaloide.
  en: Contains pyrrolizidine alkaloids that damage the liver and may cause cancer.
key_features:
  - organ: flower
    de: Gelber Kopf auf beschupptem Schaft, vor den Blättern
    en: Yellow head on a scaly stalk, before the leaves
  - organ: leaf
    de: Blätter eckig herzförmig, Zähne schwärzlich, unterseits weißfilzig
    en: Leaves angular heart-shaped, teeth blackish, white-felted beneath
morphology:
  de: >-
    Im Vorfrühling erscheinen spinnwebige Schäfte mit rötlichen Schuppenblättern und je einem
    2–3 cm breiten Kopf, in dem sehr viele fadenschmale Zungen wenige Röhrenblüten umgeben. Nach
    der Blüte nicken sie und strecken sich. Erst dann folgen die 10–25 cm breiten, vieleckig herzförmigen
    Blätter mit schwärzlichen Zahnspitzen und filziger Unterseite.
  en: >-
    Cobwebby stalks with reddish scales appear in early spring, each with one head 2–3 cm wide
    in which very many thread-like rays surround a few disc florets. After flowering they nod
    and lengthen. Only then come the polygonal, heart-shaped leaves, 10–25 cm wide, with blackish
    tooth tips and a felted underside.
facts:
  de: >-
    Der Pionier durchzieht rohen, wasserzügigen Lehm an Rutschungen, Baustellen und Kiesgruben
    mit meterlangen Ausläufern. Für früh fliegende Insekten ist er eine der ersten Nahrungsquellen.
    Der Blattumriss gleicht einem Hufabdruck.
  en: >-
    This pioneer threads raw, seeping clay on landslips, building sites and gravel pits with runners
    a metre or more long. It is among the first food sources for early insects. The leaf outline
    resembles a hoofprint.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [monoecious]
  head_florets: [rays_and_disc]
  ray_count: [over_20]
  involucre_rows: [one_row]
  involucre_tips: [plain]
  involucre_hairs: [woolly]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [heart, round]
  leaf_division: [simple]
  foliage_type: [rhubarb_like, rounded]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, felted]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [ruderal, scree]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous, neutral]
  light: [sun]
